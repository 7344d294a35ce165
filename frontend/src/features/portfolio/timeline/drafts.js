// A draft is what a drag or the arrow keys have marked: `{ action, room, stay, start, end, problem }`.
// `room` is where it is rendered. Its action is `book`, `dates`, `move`, or `swap` with the `other` stay.
import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps, usualSwapDay } from '@tenant-housing/common/rules/stays';
import { freePeriods } from '@tenant-housing/common/rules/timeline';

const PROBLEMS = { taken: 'portfolio.timeline.taken', otherCompany: 'portfolio.timeline.otherCompany' };

const openStays = (room) => room.stays.filter(({ status }) => status !== 'closed');
const covers = ({ start, end }, day) => start <= day && !(end < day);

/** The nearest day in the period, which may lack either end. */
export function clampDay(day, { start, end }) {
  if (day < start) return start;
  return day > end ? end : day;
}

/** A booking between two days, as far as they are in the gap. */
export function bookingDraft(room, gap, days) {
  const [start, end] = days.map((day) => clampDay(day, gap)).sort();
  return { action: 'book', room, start, end };
}

/** The period with its `edge`, `start` or `end`, moved by `days`, but not past the other. */
export function moveEdge({ start, end }, edge, days) {
  const period = { start, end };
  return { ...period, [edge]: clampDay(addDays(period[edge], days), edge === 'end' ? { start } : { end }) };
}

/** Null while the dates are the stay's own. */
export function datesDraft(room, stay, period) {
  if (period.start === stay.start && period.end === stay.end) return null;
  const isTaken = openStays(room).some((other) => other.id !== stay.id && overlaps(other, period));
  return { action: 'dates', room, stay, ...period, problem: isTaken && PROBLEMS.taken };
}

/** A stay put down on `day` in another room: a swap with whoever has it then, or else a move once it is free. */
export function roomChangeDraft(ownRoom, stay, { room, day, today }) {
  if (room.id === ownRoom.id) return null;
  const rest = { start: clampDay(today, stay), end: stay.end };
  const isThere = (period) => covers(period, clampDay(day, rest));
  const other = openStays(room).find(isThere);
  const gap = freePeriods(openStays(room), rest.start).find(isThere);
  const isPossible = other ? other.userId && other.userId !== stay.userId : covers(gap, stay.end);
  return {
    action: other?.userId ? 'swap' : 'move',
    room,
    stay,
    other,
    start: other?.userId ? usualSwapDay([stay, other], today) : clampDay((other ?? gap).start, rest),
    end: stay.end,
    problem:
      room.contractCompanyId === ownRoom.contractCompanyId
        ? !isPossible && PROBLEMS.taken
        : PROBLEMS.otherCompany,
  };
}

/** The values with which the draft's dialog opens. */
export function initialValuesOf({ action, room, other, start, end }) {
  if (action === 'dates') return { start, end };
  return action === 'swap' ? { otherStayId: other.id, date: start } : { roomId: room.id, date: start };
}
