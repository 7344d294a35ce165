import { DateField, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';

/** A first and a last day, side by side where they fit. */
export function PeriodFields({ start, end }) {
  const { t } = useText();
  const half = useRoomForText(144);
  const problem =
    start.value && end.value && end.value < start.value ? { code: 'end_before_start' } : end.problem;
  return (
    <Row align="flex-start" wrap>
      <DateField label={t('crew.fields.start')} {...start} style={half} />
      <DateField label={t('crew.fields.end')} {...end} problem={problem} min={start.value} style={half} />
    </Row>
  );
}
