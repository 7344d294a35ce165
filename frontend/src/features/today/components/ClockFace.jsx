import { Button, Card, IconButton, Row, Stack, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { stopClock } from '../../../services/timeEntries';
import { EntryPill } from '../../outbox';
import { stopwatchText } from '../durations';
import { useNow } from '../../../services/server/useNow';

const IN_ONE_LINE = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 8 };

function Stopwatch({ since, variant }) {
  const now = useNow();
  return (
    <Text
      role="timer"
      variant={variant}
      color={since ? 'text' : 'secondary'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {stopwatchText(since ? now - Date.parse(since) : 0)}
    </Text>
  );
}

/**
 * The state of `useClock()`. It is as tall stopped as running, so the Start buttons under it stay where they are.
 * With `onSwitch`, which leads to them, it is one line high and leaves the screen to the jobs.
 */
export function ClockFace({ clock: { query, running, entries }, onSwitch }) {
  const { t, format } = useText();
  const attempt = useAttempt();
  const { colors } = useTheme();
  const stop = () => attempt(stopClock(running));
  const tap = entries[0]?.tap;

  function state() {
    if (running) return t('today.clock.since', { time: format.recentTime(running.startedAt) });
    return query.data || tap ? t('today.clock.stopped') : t('today.clock.title');
  }

  return (
    <Card
      style={[
        { borderWidth: 2, borderColor: running ? colors.progress : colors.divider },
        onSwitch && IN_ONE_LINE,
      ]}
    >
      <Stack gap={2} needs={onSwitch && 140}>
        <Row wrap justify="space-between" style={{ minHeight: 24 }}>
          <Text variant="label">{state()}</Text>
          {tap && <EntryPill entry={tap} />}
        </Row>
        <Stopwatch since={running?.startedAt} variant={onSwitch ? 'title' : 'display'} />
        <Text variant={running ? 'rowTitle' : 'body'}>
          {running?.propertyName ?? t('today.clock.howToStart')}
        </Text>
      </Stack>
      <Row>
        {onSwitch && (
          <IconButton outlined icon="swap-horizontal" label={t('today.clock.switch')} onPress={onSwitch} />
        )}
        <Button grow icon="stop" label={t('today.clock.stop')} disabled={!running} onPress={stop} />
      </Row>
    </Card>
  );
}
