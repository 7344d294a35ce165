import { periodInput } from '@tenant-housing/common/rules/inputs/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { useEffect, useEffectEvent, useState } from 'react';
import { Banner, DateField, FormDialog, submitAndClose, Text, useAskFirst } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useChangeStay } from '../../../services/stays';
import { OverlapNotice, PeriodFields, WeekChips } from '../../invites';
import { StayLine } from '../components/StayLine';
import { neighboursOf } from '../looks';
import { MoveDialog } from './MoveDialog';

/** What the dates mean for each room change of the booking. */
function RoomChanges({ booking, start, end }) {
  const { t, format } = useText();
  return booking.slice(1).map((next, index) => {
    const params = {
      room: placeName(next),
      date: format.day(next.start),
      oldRoom: placeName(booking[index]),
    };
    const isCalledOff = end < next.start || (end === booking[index].end && end !== next.end);
    const outcome =
      (isCalledOff && 'calledOff') || (start >= next.start && start > booking[0].start && 'skipped');
    return (
      <Banner
        key={next.id}
        tone={outcome ? 'amber' : 'blue'}
        icon="swap-horizontal"
        message={t(`stays.dates.move.${outcome || 'kept'}`, params)}
      />
    );
  });
}

function BookingDatesDialog({ title, stay, isStaff, initial, onClose }) {
  const { t } = useText();
  const { booking } = stay;
  const stored = { start: booking[0].start, end: booking.at(-1).end };
  const form = useEditForm({ schema: periodInput, stored });
  const [change, question] = useAskFirst(useChangeStay(stay.id).run);
  const send = (dates) => change({ ...dates, wholeBooking: true });
  const submission = { form, send, done: t('stays.dates.done'), onClose };
  const isOverlap = form.error?.code === 'stay_overlap';
  const { hasMovedIn, closedAt } = booking[0];

  const fillIn = useEffectEvent(() => initial && form.set(initial));
  useEffect(() => {
    fillIn();
  }, []);

  return (
    <FormDialog title={title} explainsError={isOverlap} {...submission}>
      <StayLine stay={{ ...stay, ...stored }} />
      {!closedAt && (isStaff || !hasMovedIn) ? (
        <PeriodFields start={form.field('start')} end={form.field('end')} />
      ) : (
        <DateField label={t('crew.fields.end')} min={stored.start} {...form.field('end')} />
      )}
      <WeekChips after={stored.end} {...form.field('end')} />
      <RoomChanges booking={booking} {...form.values} />
      {Boolean(stay.userId) && (
        <Text variant="secondary">{t('stays.dates.hint', { name: stay.userName })}</Text>
      )}
      {isOverlap && (
        <OverlapNotice
          refusal={form.error}
          start={form.values.start}
          // Starting later is no way out for someone who has arrived.
          end={hasMovedIn ? undefined : form.values.end}
          onChangeDates={form.set}
          onEndEarlierStay={() => submitAndClose(submission, { endEarlierStay: true })}
        />
      )}
      {question}
    </FormDialog>
  );
}

/** New dates for one of a booking's stays may be a new day for a room change, or else the booking's own. */
function interpret(stay, { start = stay.start, end = stay.end }) {
  const { previous, next } = neighboursOf(stay);
  if (previous && start !== stay.start)
    return { from: previous, initial: { roomId: stay.roomId, date: start } };
  if (next && end !== stay.end && end < next.end) {
    return { from: stay, initial: { roomId: next.roomId, date: end } };
  }
  return { initial: { ...(start !== stay.start && { start }), ...(end !== stay.end && { end }) } };
}

export function DatesDialog({ initial: dates = {}, ...dialog }) {
  const { t } = useText();
  const [{ from, initial }] = useState(() => interpret(dialog.stay, dates));
  if (!from) return <BookingDatesDialog {...dialog} initial={initial} />;
  const stay = { ...from, booking: dialog.stay.booking };
  return <MoveDialog {...dialog} title={t('stays.actions.changeMove')} stay={stay} initial={initial} />;
}
