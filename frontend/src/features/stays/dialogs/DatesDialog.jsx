import { periodInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, submitAndClose, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChangeDates } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';
import { OverlapNotice, PeriodFields, WeekChips } from '../../invites';

export function DatesDialog({ title, stay, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: periodInput, initial: { start: stay.start, end: stay.end } });
  const submission = { form, send: useChangeDates(stay.id).run, done: t('stays.dates.done'), onClose };
  const isOverlap = form.error?.code === 'stay_overlap';

  return (
    <FormDialog title={title} explainsError={isOverlap} {...submission}>
      <PeriodFields start={form.field('start')} end={form.field('end')} />
      <WeekChips after={stay.end} {...form.field('end')} />
      {Boolean(stay.userId) && (
        <Text variant="secondary">{t('stays.dates.hint', { name: stay.userName })}</Text>
      )}
      {isOverlap && (
        <OverlapNotice
          refusal={form.error}
          start={form.values.start}
          // Starting later is no way out for someone who has arrived.
          end={stay.status === 'upcoming' ? form.values.end : undefined}
          onChangeDates={form.set}
          onEndEarlierStay={() => submitAndClose(submission, { endEarlierStay: true })}
        />
      )}
    </FormDialog>
  );
}
