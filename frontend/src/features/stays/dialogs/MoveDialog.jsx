import { moveInput } from '@tenant-housing/common/rules/inputs/stays';
import { DateField, FormDialog, submitAndClose } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useMoveStay } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';
import { OverlapNotice, RoomPicker } from '../../invites';

export function MoveDialog({ title, stay, today, onReplaced, onClose }) {
  const { t } = useText();
  const move = useMoveStay(stay.id);
  const form = useForm({ schema: moveInput, initial: { date: stay.start > today ? stay.start : today } });
  const { date, roomId } = form.values;
  const send = async (input) => onReplaced((await move.run(input)).id);
  const submission = { form, send, done: t('stays.move.done', { name: stay.userName }), onClose };
  const isChangeover = Boolean(form.error?.details?.onlyChangeover);
  const movesBeforeArrival = stay.status === 'upcoming' && date === stay.start;

  return (
    <FormDialog
      title={title}
      submitLabel={t('stays.move.submit')}
      explainsError={isChangeover}
      {...submission}
    >
      <DateField
        label={t('stays.move.date')}
        hint={movesBeforeArrival ? t('stays.move.wholeStay') : t('stays.move.bothRooms')}
        min={stay.start}
        max={stay.end}
        {...form.field('date')}
      />
      <RoomPicker
        start={date}
        end={stay.end}
        companyId={stay.companyId ?? 'none'}
        value={roomId}
        error={form.problems.roomId && t('problems.same_room')}
        onChange={(chosen) => form.set({ roomId: chosen })}
      />
      {isChangeover && (
        <OverlapNotice
          refusal={form.error}
          start={date}
          end={stay.end}
          onChangeDates={({ start }) => form.set({ date: start })}
          onEndEarlierStay={() => submitAndClose(submission, { endEarlierStay: true })}
        />
      )}
    </FormDialog>
  );
}
