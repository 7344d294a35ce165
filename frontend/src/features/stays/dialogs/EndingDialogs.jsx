import { addDays } from '@tenant-housing/common/rules/dates';
import { closeStayInput, departureInput } from '@tenant-housing/common/rules/inputs/stays';
import { z } from 'zod';
import { DateField, FormDialog, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCancelStay, useCloseStay, useRecordDeparture } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';

const NO_FIELDS = z.object({});

export function DepartureDialog({ title, stay, today, onClose }) {
  const { t } = useText();
  const latest = stay.end < today ? stay.end : today;
  const lastNight = latest === today && stay.start < today ? addDays(today, -1) : latest;
  const form = useForm({ schema: departureInput, initial: { lastNight } });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      send={useRecordDeparture(stay.id).run}
      done={t('stays.left.done')}
    >
      <DateField
        label={t('stays.left.lastNight')}
        hint={t('stays.left.hint')}
        min={stay.start}
        max={latest}
        {...form.field('lastNight')}
      />
    </FormDialog>
  );
}

export function CancelDialog({ title, stay, onClose }) {
  const { t, format } = useText();
  const form = useForm({ schema: NO_FIELDS });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      danger
      submitLabel={title}
      send={useCancelStay(stay.id).run}
      done={t('stays.history.cancelled')}
    >
      <Text color="secondary">
        {t('stays.cancel.hint', { period: format.period(stay.start, stay.end) })}{' '}
        {Boolean(stay.userId) && t('stays.isTold', { name: stay.userName })}
      </Text>
    </FormDialog>
  );
}

export function CloseDialog({ title, stay, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: closeStayInput, initial: { reason: '' }, draftKey: `close:${stay.id}` });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      danger
      submitLabel={title}
      send={useCloseStay(stay.id).run}
      done={t('stays.history.staff')}
    >
      {Boolean(stay.userId) && <Text color="secondary">{t('stays.close.hint')}</Text>}
      <TextField multiline label={t('stays.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
