import { addDays } from '@tenant-housing/common/rules/dates';
import { periodInput } from '@tenant-housing/common/rules/inputs/stays';
import { USUAL_WEEKS } from '@tenant-housing/common/rules/stays';
import { Chip, FormDialog, Row, submitAndClose, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChangeDates } from '../../../services/stays';
import { useForm } from '../../../services/useForm';
import { OverlapNotice, PeriodFields } from '../../invites';

export function DatesDialog({ title, stay, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: periodInput, initial: { start: stay.start, end: stay.end } });
  const submission = { form, send: useChangeDates(stay.id).run, done: t('stays.dates.done'), onClose };
  const isOverlap = form.error?.code === 'stay_overlap';

  return (
    <FormDialog title={title} explainsError={isOverlap} {...submission}>
      <PeriodFields start={form.field('start')} end={form.field('end')} />
      <Row wrap style={{ rowGap: 0 }}>
        {USUAL_WEEKS.map((count) => {
          const end = addDays(stay.end, 7 * count);
          const label = `+ ${t('stays.weeks', { count })}`;
          return (
            <Chip
              key={count}
              label={label}
              selected={form.values.end === end}
              onPress={() => form.set({ end })}
            />
          );
        })}
      </Row>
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
