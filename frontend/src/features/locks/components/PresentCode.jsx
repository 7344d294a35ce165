import { Banner, ErrorBanner, ListRow, Skeleton, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useLock } from '../../../services/access';
import { useIsOnline } from '../../../services/server/useConnection';
import { letteringOf } from '../../home';

function lastChange({ t, format }, { doorCodeChangedAt, doorCodeChangedByName: name }) {
  if (!doorCodeChangedAt) return t('home.lock.neverChanged');
  const time = format.dateAndTime(doorCodeChangedAt);
  return name ? t('home.lock.changedBy', { time, name }) : t('home.lock.changed', { time });
}

/** When a room's code was changed and by whom, without the code. */
export function LockRow({ roomId, onPress }) {
  const wording = useText();
  const lock = useLock(roomId).data;
  return (
    <ListRow
      icon="key-outline"
      tone="neutral"
      title={wording.t('portfolio.room.links.AdminRoom')}
      subtitle={lock && lastChange(wording, lock)}
      onPress={onPress}
    />
  );
}

/** Whoever changes a lock needs the code that opens it now. */
export function PresentCode({ query: { data: lock, error } }) {
  const wording = useText();
  const { t } = wording;
  const isOnline = useIsOnline();
  if (!lock && (!isOnline || error?.code === 'offline'))
    return <Banner tone="amber" icon="cloud-off-outline" message={t('home.lock.offline')} />;
  if (!lock) return error ? <ErrorBanner error={error} /> : <Skeleton height={62} />;
  return (
    <Stack gap={0}>
      <Text variant="caption">{t('home.lock.present')}</Text>
      <Text variant="title" selectable style={letteringOf(lock.doorCode)}>
        {lock.doorCode}
      </Text>
      <Text variant="secondary">{lastChange(wording, lock)}</Text>
    </Stack>
  );
}
