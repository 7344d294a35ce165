import { Button, Card, Row, showToast, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { stopClock } from '../../../services/timeEntries';
import { EntryPill } from '../../settings';
import { stopwatchText } from '../durations';
import { useNow } from '../useNow';

function Stopwatch({ since }) {
  return (
    <Text role="timer" variant="display" style={{ fontVariant: ['tabular-nums'] }}>
      {stopwatchText(useNow() - Date.parse(since))}
    </Text>
  );
}

/** `onSwitch` adds a button that leads to the other properties. */
export function RunningClock({ entry, onSwitch }) {
  const { t, format, errorText } = useText();
  const { colors } = useTheme();
  const stop = () => stopClock(entry).catch((error) => showToast(errorText(error), { tone: 'red' }));

  return (
    <Card style={{ borderWidth: 2, borderColor: colors.progress }}>
      <Stack gap={2}>
        <Row wrap justify="space-between">
          <Text variant="label">{t('today.clock.since', { time: format.recentTime(entry.startedAt) })}</Text>
          {entry.tap && <EntryPill entry={entry.tap} />}
        </Row>
        <Stopwatch since={entry.startedAt} />
        <Text variant="rowTitle">{entry.propertyName}</Text>
      </Stack>
      <Row wrap>
        <Button grow icon="stop" label={t('today.clock.stop')} onPress={stop} />
        {onSwitch && (
          <Button
            grow
            variant="outline"
            icon="swap-horizontal"
            label={t('today.clock.switch')}
            onPress={onSwitch}
          />
        )}
      </Row>
    </Card>
  );
}
