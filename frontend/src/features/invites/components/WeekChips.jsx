import { addDays } from '@tenant-housing/common/rules/dates';
import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { USUAL_WEEKS } from '@tenant-housing/common/rules/stays';
import { Chip, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** The usual last days in one tap: whole weeks from the day `from`, or whole weeks more than `after`. */
export function WeekChips({ from, after, value, onChange }) {
  const { t } = useText();
  if (!asDate(after ?? from)) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {USUAL_WEEKS.map((count) => {
        const end = addDays(after ?? addDays(from, -1), 7 * count);
        const weeks = t('stays.weeks', { count });
        return (
          <Chip
            key={count}
            label={after ? `+ ${weeks}` : weeks}
            selected={value === end}
            onPress={() => onChange(end)}
          />
        );
      })}
    </Row>
  );
}
