import { moveInput } from '@tenant-housing/common/rules/inputs/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Banner, DateField, FormDialog, submitAndClose, useAskFirst } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { useMoveStay } from '../../../services/stays';
import { OverlapNotice, RoomPicker } from '../../invites';
import { StayLine } from '../components/StayLine';
import { neighboursOf } from '../looks';

export function MoveDialog({ title, stay, today, initial: wished, onReplaced, onClose }) {
  const { t, format } = useText();
  const [move, question] = useAskFirst(useMoveStay(stay.id).run);
  const { next } = neighboursOf(stay);
  const { end } = stay.booking.at(-1);
  const [initial] = useState({
    date: next?.start ?? (stay.start > today ? stay.start : today),
    roomId: next?.roomId,
    ...wished,
  });
  const form = useForm({ schema: moveInput, initial });
  const { date, roomId } = form.values;
  const send = async (input) => onReplaced((await move(input)).id);
  const submission = { form, send, done: t('stays.move.done', { name: stay.userName }), onClose };
  const isChangeover = Boolean(form.error?.details?.onlyChangeover);

  return (
    <FormDialog
      title={title}
      submitLabel={t('stays.move.submit')}
      explainsError={isChangeover}
      {...submission}
    >
      <StayLine stay={stay} />
      {next && (
        <Banner
          icon="swap-horizontal"
          message={t('stays.move.replacesPlanned', { room: placeName(next), date: format.day(next.start) })}
        />
      )}
      <DateField
        label={t('stays.move.date')}
        hint={date === stay.start && !stay.hasMovedIn ? t('stays.move.wholeStay') : t('stays.move.bothRooms')}
        min={stay.start}
        max={end}
        {...form.field('date')}
      />
      <RoomPicker
        start={date}
        end={end}
        companyId={stay.companyId ?? 'none'}
        personId={stay.userId}
        value={roomId}
        error={form.problems.roomId && t('problems.same_room')}
        onChange={(chosen) => form.set({ roomId: chosen })}
      />
      {isChangeover && (
        <OverlapNotice
          refusal={form.error}
          start={date}
          end={end}
          onChangeDates={({ start }) => form.set({ date: start })}
          onEndEarlierStay={() => submitAndClose(submission, { endEarlierStay: true })}
        />
      )}
      {question}
    </FormDialog>
  );
}
