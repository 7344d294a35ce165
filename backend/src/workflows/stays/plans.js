// A plan is `{ kind, before, after }`: a booking's stays as they are, and as a change would leave them. A stay
// that the change does not concern is the same object in both. Planning reads and writes nothing.
import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { hasMovedIn } from '@tenant-housing/common/rules/stays';
import { newId } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { remarksCarried } from '../../services/stays/remarks.js';

/** `{ before, after }` for each stay that the plan concerns. A new stay has no `before`. */
export const changesOf = (plan) =>
  plan.after
    .map((after) => ({ before: plan.before.find(({ id }) => id === after.id), after }))
    .filter(({ before, after }) => before !== after);

const withDates = (stay, { start = stay.start, end = stay.end }) =>
  start === stay.start && end === stay.end ? stay : { ...stay, start, end };

const closed = ({ now, today }, stay, closeReason) => ({
  ...stay,
  closedAt: now,
  closeReason,
  cancelledAfterStart: Number(
    closeReason === 'cancelled' && Boolean(stay.start <= today || stay.doorCodeSentAt),
  ),
});

const cancelled = (call, stays) => stays.map((stay) => closed(call, stay, 'cancelled'));

function refuseAfterMoveIn({ user, today }, stay) {
  if (user.role !== 'staff' && stay.userId && hasMovedIn(stay, today)) throw new Refusal('stay_begun');
}

const newStay = (
  room,
  { userId = null, userName, start, end, arrivedAt, arrivedBy, previousStayId },
  remarks,
) => ({
  id: newId(),
  roomId: room.id,
  roomLabel: room.label,
  propertyId: room.propertyId,
  propertyName: room.propertyName,
  companyId: room.contractCompanyId,
  isBookable: room.isBookable,
  userId,
  userName,
  start,
  end,
  ...remarks,
  arrivedAt,
  arrivedBy,
  away: [],
  previousStayId,
});

function around({ booking, stay }) {
  const index = booking.indexOf(stay);
  return { earlier: booking.slice(0, index), later: booking.slice(index + 1) };
}

/** Without `userId` the stay is a block. */
export const planNewStay = (room, fields, remarks) => ({
  kind: 'booked',
  before: [],
  after: [newStay(room, fields, remarks)],
});

/** Rooms that the resident would no longer reach are cancelled. */
function endingOn(call, stays, end) {
  const isReached = ({ start }, index) =>
    !index || start < end || (start === end && stays[index - 1].end < end);
  const last = stays.findLastIndex(isReached);
  return [
    ...stays.slice(0, last).map((stay) => (stay.end > end && !stay.closedAt ? { ...stay, end } : stay)),
    withDates(stays[last], { end }),
    ...cancelled(call, stays.slice(last + 1)),
  ];
}

/** Older releases let a booking's stays drift apart or overlap. Such stays are edited one by one. */
const areJoined = (earlier, later) => [0, 1].includes(daysBetween(earlier.end, later.start));

/**
 * New dates for some of a booking's stays. Where one stay leads to the next, a new day on either side moves the
 * room change. But an end that alone is brought forward, or reaches the booking's last day, is its new last day.
 */
function planDates(call, booking, wanted) {
  const after = booking.map((stay) => withDates(stay, wanted.find((dates) => dates.stay === stay) ?? {}));
  let lastDay;
  for (let index = 1; index < booking.length; index += 1) {
    const [earlier, later] = booking.slice(index - 1);
    if (earlier.closedAt || later.closedAt) continue;
    const { end } = after[index - 1];
    const endShift = daysBetween(earlier.end, end);
    const startShift = daysBetween(later.start, after[index].start);
    const isJoined = areJoined(earlier, later);

    if (startShift) {
      if (isJoined) after[index - 1] = withDates(after[index - 1], { end: addDays(earlier.end, startShift) });
    } else if (endShift > 0 ? end >= booking.at(-1).end : endShift < 0 && isJoined) {
      lastDay = end;
      after[index - 1] = withDates(earlier, { start: after[index - 1].start });
    } else if (isJoined) {
      after[index] = withDates(after[index], { start: addDays(later.start, endShift) });
    }
  }
  return {
    kind: 'dates',
    before: booking,
    after: lastDay ? endingOn(call, after, lastDay) : after,
    endEarlierStay: wanted.some(({ endEarlierStay }) => endEarlierStay),
  };
}

/** One plan for each booking among `wanted`, which holds `{ booking, stay, start?, end?, endEarlierStay? }`. */
export const planNewDates = (call, wanted) =>
  [...groupBy(wanted, ({ booking }) => booking)].map(([booking, own]) => planDates(call, booking, own));

/** A new first or last day for the booking as a whole. */
export function planPeriod(call, booking, { start = booking[0].start, end }) {
  const first =
    start === booking[0].start ? 0 : booking.findLastIndex((stay, index) => !index || stay.start <= start);
  if (first > 0) refuseAfterMoveIn(call, booking[0]);
  const kept = [withDates(booking[first], { start }), ...booking.slice(first + 1)];
  const after = [...cancelled(call, booking.slice(0, first)), ...(end ? endingOn(call, kept, end) : kept)];
  return { kind: 'dates', before: booking, after };
}

export function planDeparture(call, chosen, lastNight) {
  const { booking, stay } = chosen;
  if (lastNight > call.today) throw invalidField('lastNight', 'in_the_future');
  if (lastNight < stay.start || booking.every(({ end }) => lastNight > end)) {
    throw invalidField('lastNight', 'outside_stay');
  }
  // After a room change, the old room's own last night says nothing about the new room.
  const hasMovedOn = lastNight === stay.end && around(chosen).later[0]?.start < call.today;
  const before = hasMovedOn ? [stay] : booking;
  const after = endingOn(call, before, lastNight);
  const last = after.findLastIndex(({ closeReason }) => closeReason !== 'cancelled');
  // A departure on the booked day is recorded too.
  return { kind: 'left', before, after: after.with(last, { ...after[last] }) };
}

/** Cancels the stay and those after it, and leaves those before it as they are. */
export function planCancellation(call, chosen) {
  const { earlier, later } = around(chosen);
  refuseAfterMoveIn(call, chosen.stay);
  const after = [...earlier, ...cancelled(call, [chosen.stay, ...later])];
  return { kind: 'cancelled', before: chosen.booking, after };
}

/** The same, but where that calls off a room change, the room before it gets its days back. */
export function planCallingOff(call, chosen) {
  const plan = planCancellation(call, chosen);
  const previous = around(chosen).earlier.at(-1);
  if (!previous || previous.closedAt || !areJoined(previous, chosen.stay)) return plan;
  const restored = withDates(previous, { end: chosen.booking.at(-1).end });
  return { ...plan, after: plan.after.map((stay) => (stay === previous ? restored : stay)) };
}

export function planNoShow(call, chosen) {
  if (!chosen.stay.userId) throw new Refusal('forbidden');
  if (chosen.stay.start > call.today) throw new Refusal('stay_not_begun');
  const plan = planCancellation(call, chosen);
  return {
    ...plan,
    after: plan.after.map((stay) => (plan.before.includes(stay) ? stay : { ...stay, noShow: 1 })),
  };
}

/** `reason` is `approved` or `staff`. A room change that is still to come goes with the stay. */
export function planClosing(call, chosen, reason, note) {
  const { later } = around(chosen);
  const planned = later[0]?.start > call.today ? later.filter(({ closedAt }) => !closedAt) : [];
  const after = [closed(call, chosen.stay, reason), ...cancelled(call, planned)];
  return { kind: reason, before: [chosen.stay, ...planned], after, note };
}

/**
 * The rest of the booking from `date`, in `room`, in place of any move that was planned. The resident holds both
 * rooms on that day, unless they have yet to move into the first: then that stay is cancelled.
 */
export function planMove(call, chosen, { room, date }) {
  const { booking, stay } = chosen;
  const { earlier, later } = around(chosen);
  const [previous, next, { end }] = [earlier.at(-1), later[0], booking.at(-1)];
  if (!stay.userId) throw invalidField('roomId', 'invalid');
  if (room.id === stay.roomId) throw invalidField('roomId', 'same_room');
  if (date < stay.start || date > end) throw invalidField('date', 'outside_stay');
  if (next?.start < call.today) throw new Refusal('stay_continues');

  const skipsRoom = date === stay.start && !hasMovedIn(stay, call.today);
  if (skipsRoom && previous?.roomId === room.id && !previous.closedAt) return planCallingOff(call, chosen);

  const left = skipsRoom ? closed(call, stay, 'cancelled') : { ...stay, end: date };
  // After a swap the room is someone else's on the day itself.
  if (!skipsRoom && date === next?.start && areJoined(stay, next)) left.end = stay.end;
  const isRedated = next?.roomId === room.id;
  const previousStayId = (skipsRoom && previous?.id) || stay.id;
  const entered = isRedated
    ? withDates(next, { start: date, end })
    : newStay(room, { ...stay, start: date, end, previousStayId }, remarksCarried(stay, room));
  const after = [...earlier, left, entered, ...cancelled(call, later.slice(isRedated ? 1 : 0))];
  return { kind: 'moved', before: booking, after, left, entered };
}

/** One side of a swap: the stay ends the day before `date`, and the rest of it is in `room`. */
function planSwapping(call, chosen, room, date) {
  const { booking, stay } = chosen;
  const { earlier, later } = around(chosen);
  const previous = earlier.at(-1);
  const skipsRoom = date === stay.start;
  const left = skipsRoom ? closed(call, stay, 'cancelled') : { ...stay, end: addDays(date, -1) };

  // Swapping back from the same day undoes the swap.
  const staysPut = skipsRoom && previous?.roomId === room.id && !previous.closedAt;
  const entered = staysPut
    ? { ...earlier.pop(), end: stay.end }
    : newStay(
        room,
        { ...stay, start: date, previousStayId: (skipsRoom && previous?.id) || stay.id },
        remarksCarried(stay, room),
      );
  const relinked = later.map((next, index) => (index ? next : { ...next, previousStayId: entered.id }));
  return { kind: 'swapped', before: booking, after: [...earlier, left, entered, ...relinked], left, entered };
}

/** `sides` are two of `{ booking, stay, room }`, each with the stay's own room. */
export function planSwap(call, sides, date) {
  const stays = sides.map(({ stay }) => stay);
  if (stays.some(({ closedAt }) => closedAt)) throw new Refusal('stay_closed');
  if (stays.some(({ userId }) => !userId)) throw invalidField('stayIds', 'invalid');
  if (stays[0].userId === stays[1].userId) throw invalidField('stayIds', 'same_person');
  if (stays[0].roomId === stays[1].roomId) throw invalidField('stayIds', 'same_room');
  if (stays.some(({ start, end }) => date < start || date > end)) throw invalidField('date', 'outside_stay');
  return sides.map((side, index) => planSwapping(call, side, sides[1 - index].room, date));
}

/** The resident whose last day is the first of the `arriving` stay leaves the day before. */
export function planChangeover(chosen, arriving) {
  const { stay } = chosen;
  const [next] = around(chosen).later;
  if (next?.start === addDays(stay.end, 1)) throw new Refusal('night_without_room', { name: stay.userName });
  const shortened = { ...stay, end: addDays(arriving.start, -1) };
  return { kind: 'changeover', before: [stay], after: [shortened], arriving };
}
