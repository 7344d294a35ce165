import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { notPast, schedulingInput } from '@tenant-housing/common/rules/inputs/reports';
import { useState } from 'react';
import { Banner, DateField, FormDialog, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { queueStep } from '../../../services/cases';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';

export function ScheduleDialog({ record, onClose }) {
  const { t, format } = useText();
  const today = useToday();
  const stored = record.scheduledDate ?? null;
  const [storedAtFirst] = useState(stored);
  // Not a `useEditForm`, since the suggested date must be sent untouched. Like one, it keeps no abandoned date.
  const form = useForm({
    schema: schedulingInput.check(notPast('scheduledDate', today)),
    initial: { scheduledDate: stored ?? (record.preferredDate > today ? record.preferredDate : today) },
  });
  const title = t('inbox.steps.schedule');
  const step = CASE_KINDS[record.type].steps.schedule ?? {};
  const send = (event) => queueStep(record, step, { ...event, base: { scheduledDate: stored } });

  return (
    <FormDialog {...{ title, send, onClose }} form={{ ...form, isEdit: true }} submitLabel={title}>
      {Boolean(stored) && stored !== storedAtFirst && stored !== form.values.scheduledDate && (
        <Banner tone="amber" message={t('inbox.scheduledMeanwhile', { date: format.day(stored) })} />
      )}
      <DateField label={t('inbox.date')} min={today} {...form.field('scheduledDate')} />
      <TextField multiline optional label={t('outbox.fields.comment')} {...form.field('comment')} />
    </FormDialog>
  );
}
