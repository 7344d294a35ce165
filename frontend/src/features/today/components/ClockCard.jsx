import { Card, ListRow, Skeleton } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { RunningClock } from './RunningClock';

/** The state of `useClock()`. With `onOpen` it also leads to the properties. */
export function ClockCard({ clock: { query, running }, onOpen }) {
  const { t } = useText();
  if (running) return <RunningClock entry={running} onSwitch={onOpen} />;
  if (query.isPending) return <Skeleton height={64} radius={16} />;
  return (
    <Card flush>
      <ListRow
        icon="timer-outline"
        title={query.data ? t('today.clock.stopped') : t('today.clock.title')}
        subtitle={t('today.clock.howToStart')}
        onPress={onOpen}
        style={{ minHeight: 64 }}
      />
    </Card>
  );
}
