import { periodInput } from '@tenant-housing/common/rules/inputs/stays';
import { useState } from 'react';
import { Chip, FormDialog, IconButton, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { PeriodFields, WeekChips } from '../../invites';

function PeriodDialog({ period, onChoose, onClose }) {
  const { t } = useText();
  const today = useToday();
  const form = useForm({ schema: periodInput, initial: period ?? { start: today } });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('portfolio.free.title')}
      submitLabel={t('portfolio.free.submit')}
      send={onChoose}
    >
      <PeriodFields start={form.field('start')} end={form.field('end')} />
      <WeekChips from={form.values.start} {...form.field('end')} />
    </FormDialog>
  );
}

export function FreeCount({ period, summary }) {
  const { t, format } = useText();
  if (!period || !summary.data || summary.isPlaceholderData) return null;
  return (
    <Text role="status" weight="semibold" tone="purple">
      {t('portfolio.free.count', {
        count: summary.data.free,
        period: format.period(period.start, period.end),
      })}
    </Text>
  );
}

export function FreePeriod({ period, onChange }) {
  const { t, format } = useText();
  const [isOpen, setOpen] = useState(false);
  const control = {
    icon: 'calendar-search',
    label: period
      ? t('portfolio.free.period', { period: format.period(period.start, period.end) })
      : t('portfolio.free.ask'),
    onPress: () => setOpen(true),
  };

  function choose({ start, end }) {
    setOpen(false);
    onChange({ freeFrom: start, freeTo: end, week: undefined });
  }

  return (
    <Row gap={0}>
      <Chip selected={Boolean(period)} {...control} />
      {period && <IconButton icon="close" label={t('portfolio.free.clear')} onPress={() => choose({})} />}
      {isOpen && <PeriodDialog period={period} onChoose={choose} onClose={() => setOpen(false)} />}
    </Row>
  );
}
