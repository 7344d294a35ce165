import { useLinkTo } from '@react-navigation/native';
import { statusText } from '@tenant-housing/common/text/statuses';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { notifications } from '../../../platform/notifications';
import { pushChannel } from '../../../platform/pushChannel';
import { onSessionEnd } from '../../../services/session';

onSessionEnd(notifications.dismissAll);

function titleOf({ about, kind, status }, t) {
  if (about === 'case') return t(`updates.arrived.${kind}`);
  if (about === 'status') return `${t(`updates.types.${kind}`)}: ${statusText(t, kind, status)}`;
  return t(`updates.push.${about}`);
}

/** Shows each push as a system notification, or inside the app where those are not allowed. */
export function PushNotices() {
  const { t } = useText();
  const linkTo = useLinkTo();

  const show = useEffectEvent(async (push) => {
    const title = titleOf(push, t);
    if ((await notifications.permission()) === 'granted')
      await notifications.show({ title, link: push.link, channelName: t('updates.title') });
    else showToast(title, { tone: 'blue', icon: 'bell-ring-outline' });
  });

  useEffect(() => pushChannel.onReceive((push) => show(push)), []);
  useEffect(() => notifications.onOpen(linkTo), [linkTo]);

  return null;
}
