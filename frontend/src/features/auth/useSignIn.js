import { useState } from 'react';
import { useConfirm } from '../../components/dialogs/Confirm';
import { useText } from '../../contexts/LanguageContext';
import { signIn } from '../../services/account';

/** The key of a pasted sign-in link. */
export const keyIn = (text) => text.match(/[?&]key=(\w+)/)?.[1];

/** `run({ email, code })` or `run({ email, key })` gives `{ isCancelled }`, or the `error` that says why not. */
export function useSignIn() {
  const { t } = useText();
  const confirm = useConfirm();
  const [{ isBusy, error }, setState] = useState({ isBusy: false, error: null });

  const confirmDiscard = (count) =>
    confirm({
      title: t('auth.discardTitle'),
      message: t('auth.discardMessage', { count }),
      confirmLabel: t('auth.discardConfirm'),
      danger: true,
    });

  async function run(credentials) {
    setState({ isBusy: true, error: null });
    try {
      const isSignedIn = await signIn(credentials, confirmDiscard);
      setState({ isBusy: false, error: null });
      return { isCancelled: !isSignedIn };
    } catch (failure) {
      setState({ isBusy: false, error: failure });
      return { error: failure };
    }
  }

  return { run, isBusy, error };
}
