import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../../components/feedback/showToast';
import { useText } from '../../../contexts/LanguageContext';
import { notifications } from '../../../platform/notifications/notifications';
import { pushChannel } from '../../../platform/notifications/pushChannel';
import { onSessionEnd } from '../../../services/session/session';
import { newsTitle } from '../newsTitle';

onSessionEnd(notifications.dismissAll);

const NEWS = { tone: 'blue', icon: 'bell-ring-outline' };
const ALARM = { tone: 'red', icon: 'key-alert-outline' };
const TOAST_LOOKS = { lockOut: ALARM, escalated: ALARM };

const isInSight = ({ link }, { name, params }) =>
  AppState.currentState === 'active' &&
  link ===
    { Messages: '/messages', Thread: `/threads/${params?.userId}`, Threads: `/threads/${params?.selected}` }[
      name
    ];

/** Shows each push as a system notification, or inside the app where those are not allowed. An open conversation needs none. */
export function PushNotices() {
  const { t } = useText();
  const linkTo = useLinkTo();
  const container = useNavigation();

  const show = useEffectEvent(async (push) => {
    if (isInSight(push, container.getCurrentRoute())) return;
    const title = newsTitle(push, t);
    if ((await notifications.permission()) === 'granted')
      await notifications.show({ title, link: push.link, channelName: t('updates.title') });
    else showToast(title, TOAST_LOOKS[push.about] ?? NEWS);
  });

  useEffect(() => pushChannel.onReceive((push) => show(push)), []);
  useEffect(() => notifications.onOpen(linkTo), [linkTo]);

  return null;
}
