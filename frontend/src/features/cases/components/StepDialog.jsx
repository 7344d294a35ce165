import { caseEventInput, reopeningInput, schedulingInput } from '@tenant-housing/common/rules/inputs/reports';
import { DateField, FormDialog, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { queueCaseEvent } from '../../../services/cases';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';

const SCHEMAS = { schedule: schedulingInput, reopen: reopeningInput };

/** Takes a case one `step` on, to the status `to` if there is one, with a comment and what else that step takes. */
export function StepDialog({ record, step, to, onClose }) {
  const { t } = useText();
  const today = useToday();
  const isScheduling = step === 'schedule';
  const form = useForm({
    schema: SCHEMAS[step] ?? caseEventInput,
    initial: {
      photoKeys: [],
      ...(isScheduling && {
        scheduledDate: record.scheduledDate ?? (record.preferredDate > today ? record.preferredDate : today),
      }),
    },
    draftKey: `case:${record.id}:${step}`,
  });
  const title = t(`inbox.steps.${step}`);

  const send = (event) => queueCaseEvent(record, { ...event, to });

  return (
    <FormDialog {...{ title, form, send, onClose }} submitLabel={title} danger={step === 'cancel'}>
      {isScheduling && <DateField label={t('inbox.date')} min={today} {...form.field('scheduledDate')} />}
      <TextField
        multiline
        label={t('outbox.fields.comment')}
        optional={step !== 'reopen'}
        {...form.field('comment')}
      />
      {!isScheduling && step !== 'cancel' && (
        <PhotoField optional label={t('outbox.photos.title')} {...form.photoField('photoKeys')} />
      )}
    </FormDialog>
  );
}
