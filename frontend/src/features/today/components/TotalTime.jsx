import { Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTotalTime } from '../../../services/timeEntries';
import { useToday } from '../../../services/server/useToday';
import { durationText } from '../durations';
import { usualPeriods } from '../periods';

/** The sum for the chosen period, or with none for this month. */
export function TotalTime({ filters }) {
  const { t } = useText();
  const { thisMonth } = usualPeriods(useToday());
  const hasPeriod = Boolean(filters.from || filters.to);
  const { data } = useTotalTime(hasPeriod ? filters : { ...filters, ...thisMonth });
  return (
    <Row justify="space-between" wrap>
      <Text variant="secondary">
        {hasPeriod ? t('today.entries.periodTotal') : t('today.entries.monthTotal')}
      </Text>
      <Text variant="section">{data ? durationText(t, data.minutes) : '…'}</Text>
    </Row>
  );
}
