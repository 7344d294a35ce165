import { caseEventInput, reopeningInput } from '@tenant-housing/common/rules/inputs/reports';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { Banner, FormDialog, Text, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { queueStep } from '../../../services/cases';
import { useForm } from '../../../services/forms/useForm';

const CALLING_OFF = ['cancel', 'withdraw'];

/** Takes a case one `step` on, with a comment and photos. */
export function StepDialog({ record, step, onClose }) {
  const { t } = useText();
  const form = useForm({
    schema: step.needsComment ? reopeningInput : caseEventInput,
    initial: { photoKeys: [] },
    draftKey: `case:${record.id}:${step.name}`,
  });
  const title = t(`inbox.steps.${step.name}`);
  const callsOff = CALLING_OFF.includes(step.name);
  const isDuplicate = step.name === 'duplicate';
  const send = ({ comment, photoKeys }) => queueStep(record, step, { comment, photoKeys });

  return (
    <FormDialog {...{ title, form, send, onClose }} submitLabel={title} danger={callsOff}>
      {!step.from.includes(record.status) && !form.isSubmitting && record.waiting.length === 0 && (
        <Banner tone="amber" message={t('inbox.movedOn', { status: caseStatusText(t, record) })} />
      )}
      {isDuplicate && <Text color="secondary">{t('inbox.duplicateHint')}</Text>}
      <TextField
        multiline
        label={t('outbox.fields.comment')}
        optional={!step.needsComment}
        {...form.field('comment')}
      />
      {!callsOff && !isDuplicate && (
        <PhotoField optional label={t('outbox.photos.title')} {...form.photoField('photoKeys')} />
      )}
    </FormDialog>
  );
}
