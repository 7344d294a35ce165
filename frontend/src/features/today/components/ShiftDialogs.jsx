import { Banner, Button, FormDialog, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';
import { useAddMissedShift, useCorrectEntry } from '../../../services/timeEntries';
import { shiftSchema } from '../shiftForm';
import { ShiftFields } from './ShiftFields';

function VoidButton({ entry, onDone }) {
  const { t } = useText();
  const attempt = useAttempt();
  const { run, isPending } = useCorrectEntry(entry.id);
  const voided = !entry.voided;
  const done = voided ? t('today.correction.voided') : t('today.correction.saved');
  return (
    <Button
      variant="text"
      icon={voided ? 'cancel' : 'undo'}
      label={voided ? t('today.correction.void') : t('today.correction.restore')}
      busy={isPending}
      onPress={() =>
        attempt(
          run({ voided }).then(() => onDone()),
          done,
        )
      }
    />
  );
}

export function CorrectionDialog({ entry, onClose }) {
  const { t } = useText();
  const schema = shiftSchema(useSession().settings.timeZone, { isRunning: !entry.endedAt });
  const form = useEditForm({ schema, stored: entry, draftKey: `timeEntry.${entry.id}` });
  const { run } = useCorrectEntry(entry.id);

  function leave() {
    form.reset();
    onClose();
  }

  return (
    <FormDialog
      title={t('today.correction.title')}
      form={form}
      send={run}
      done={t('today.correction.saved')}
      onClose={onClose}
    >
      <ShiftFields form={form} entry={entry} />
      <Banner message={t('today.correction.originalKept')} />
      <VoidButton entry={entry} onDone={leave} />
    </FormDialog>
  );
}

/** For oneself, or for `colleague`: a deactivated one, as an option of the filter. */
export function MissedShiftDialog({ colleague, propertyId, onClose }) {
  const { t } = useText();
  const { user, settings } = useSession();
  const staffId = colleague?.value ?? user.id;
  const form = useForm({
    schema: shiftSchema(settings.timeZone),
    initial: { propertyId },
    draftKey: `missedShift.${staffId}`,
  });
  const { run } = useAddMissedShift(staffId);
  return (
    <FormDialog
      title={t('today.missed.title')}
      form={form}
      send={run}
      done={t('today.missed.saved')}
      onClose={onClose}
    >
      <Banner message={t('today.missed.effect', { name: colleague?.label ?? user.name })} />
      <ShiftFields form={form} />
    </FormDialog>
  );
}
