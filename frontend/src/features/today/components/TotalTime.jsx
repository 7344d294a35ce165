import { Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTotalTime } from '../../../services/timeEntries';
import { durationText } from '../durations';

/** The sum of exactly what is listed and exported. */
export function TotalTime({ filters }) {
  const { t } = useText();
  const hasPeriod = Boolean(filters.from || filters.to);
  const { data } = useTotalTime(filters);
  return (
    <Row justify="space-between" wrap>
      <Text variant="secondary">
        {hasPeriod ? t('today.entries.periodTotal') : t('today.entries.allTimeTotal')}
      </Text>
      <Text variant="section">{data ? durationText(t, data.minutes) : '…'}</Text>
    </Row>
  );
}
