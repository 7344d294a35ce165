import { addDays } from '@tenant-housing/common/rules/dates';
import { nightsPeriod } from '@tenant-housing/common/rules/inputs/nights';
import { monthOf } from '@tenant-housing/common/rules/timeline';
import { useState } from 'react';
import { Chip, FormDialog, IconButton, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { PeriodFields } from '../../invites';
import { periodName } from './params';

export function MonthStepper({ period, onChange }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const arrow = (icon, label, date) => (
    <IconButton repeatable color="text" {...{ icon, label }} onPress={() => onChange(monthOf(date))} />
  );
  return (
    <Row gap={0} style={styles.stepper}>
      {arrow('chevron-left', t('nights.earlier'), addDays(period.from, -1))}
      <Text variant="button" align="center" aria-live="polite" style={styles.name}>
        {periodName(format, period)}
      </Text>
      {arrow('chevron-right', t('nights.later'), addDays(period.to, 1))}
    </Row>
  );
}

function DatesDialog({ period, onChoose, onClose }) {
  const { t } = useText();
  const thisYear = Number(useToday().slice(0, 4));
  const form = useForm({ schema: nightsPeriod, initial: period });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('nights.otherDates')}
      submitLabel={t('nights.show')}
      send={onChoose}
    >
      <PeriodFields start={form.field('from')} end={form.field('to')} />
      <Row wrap>
        {[thisYear - 1, thisYear].map((year) => (
          <Chip
            key={year}
            label={String(year)}
            onPress={() => onChoose({ from: `${year}-01-01`, to: `${year}-12-31` })}
          />
        ))}
      </Row>
    </FormDialog>
  );
}

export function OtherDates({ period, onChange }) {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);

  function choose(dates) {
    setOpen(false);
    onChange(dates);
  }

  return (
    <>
      <Chip icon="calendar-outline" label={t('nights.otherDates')} onPress={() => setOpen(true)} />
      {isOpen && <DatesDialog period={period} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}

const makeStyles = ({ colors, radius }) => ({
  stepper: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Wide enough for any month, so that the arrows stay under the pointer.
  name: { flexGrow: 1, minWidth: 128 },
});
