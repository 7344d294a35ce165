import { getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useConfirm } from '../components/dialogs/Confirm';
import { useText } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';
import { signOut } from '../services/account';
import { session } from '../services/session/session';
import { signInParams } from './links';

/**
 * Asks what to do when a sign-in link for one person is opened while another is signed in.
 * After a sign-out for it, gives the link's params for the sign-in screen.
 */
export function useOtherPersonsLink() {
  const { t } = useText();
  const confirm = useConfirm();
  const { status, user } = useSession();
  const startUrl = useRef(getLinkingURL());
  const [handedOver, setHandedOver] = useState();

  const check = useEffectEvent(async (url) => {
    const params = user && url && signInParams(url);
    if (!params?.email || String(params.email).toLowerCase() === user.email) return;
    const isSwitching = await confirm({
      title: t('auth.otherLink.title'),
      message: t('auth.otherLink.message', { email: params.email, name: user.name }),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('auth.otherLink.stay'),
    });
    if (!isSwitching) return;
    setHandedOver(params);
    await signOut();
  });

  useEffect(() => {
    if (status === 'loading') return;
    check(startUrl.current);
    startUrl.current = null;
  }, [status]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => check(url));
    return () => subscription.remove();
  }, []);

  // The link serves one sign-in.
  useEffect(() => session.subscribe((state) => state.status === 'loading' && setHandedOver(undefined)), []);

  return handedOver;
}
