import { addDays, dateIn, HOUR, later } from './dates.js';
import { moveOutOpensOn } from './stays.js';

export const CONDITIONS = ['ok', 'damaged', 'missing'];
export const MOVE_OUT_STATUSES = ['draft', 'submitted', 'returned', 'approved', 'withdrawn'];
export const APPROVAL_OUTCOMES = [
  'approved',
  'already_approved',
  'changed',
  'not_clean',
  'not_left',
  'forbidden',
];
export const MOST_APPROVED_AT_ONCE = 100;
/** Someone who only changed rooms is late with the old room's move-out from the third day. */
export const ROOM_CHANGE_GRACE_DAYS = 2;

const MOVE_IN_CHECK_LASTS = 48 * HOUR;

/** "Check your room" is offered from the first opening of Home during the stay. */
export const moveInCheckEndsAt = (stay) => later(stay.firstOpenedAt, MOVE_IN_CHECK_LASTS);

export const isMoveInCheckOpen = (stay, now) =>
  Boolean(stay.firstOpenedAt) && !stay.closedAt && new Date(now) < new Date(moveInCheckEndsAt(stay));

export const firstMoveOutDay = (stay) => [stay.start, moveOutOpensOn(stay)].sort()[1];

export const moveOutDueOn = ({ end, movesOn }) => (movesOn ? addDays(end, ROOM_CHANGE_GRACE_DAYS) : end);

/** Staff may fill one in at any time, and a resident may go on with one that has been started. */
export const mayStartMoveOut = (role, stay, today) =>
  role === 'staff' || Boolean(stay.moveOutStatus) || today >= firstMoveOutDay(stay);

export const takesAnswers = (status) => status !== 'submitted' && status !== 'approved';

/** An answer that a reviewer must look at, in whichever round. */
export const isException = (answer) => answer.condition !== 'ok' || Boolean(answer.dispute);

/** What is missing cannot be photographed. */
export const lacksPhoto = (item, { condition, photoKeys }) =>
  Boolean(item.photoWanted) && condition !== 'missing' && photoKeys.length === 0;

export const hasChanged = (answer, earlier) =>
  answer.condition !== earlier.condition ||
  (answer.comment || '') !== (earlier.comment || '') ||
  answer.photoKeys.join() !== earlier.photoKeys.join();

/** A round's answers as `answers`, one for each item (the resident's, else staff's latest), and `staffAnswers`. */
export function byAuthority(entries) {
  const leading = new Map();
  for (const entry of entries) {
    const rival = leading.get(entry.itemId);
    const leads =
      !rival || entry.byRole === 'resident' || (rival.byRole !== 'resident' && entry.at >= rival.at);
    if (leads) leading.set(entry.itemId, entry);
  }
  const answers = [...leading.values()];
  return { answers, staffAnswers: entries.filter((entry) => !answers.includes(entry)) };
}

/** When the resident leaves: as they said in the latest `round`, unless the stay's last day has overtaken that. */
export function departureOf({ end }, round, timeZone) {
  const { leavesAt, stayEnd, decision } = round ?? {};
  if (!leavesAt || decision === 'withdrawn' || (stayEnd && stayEnd < end)) return end;
  return (leavesAt.includes('T') ? dateIn(timeZone, leavesAt) : leavesAt) > end ? end : leavesAt;
}

/** `leavesAt` is an instant, or a date that lasts to its end. With no answer, the stay's last day counts. */
export function isStillLivingThere({ leavesAt, end }, { now, today }) {
  if (today > end) return false;
  return leavesAt?.includes('T') ? new Date(leavesAt) > new Date(now) : (leavesAt ?? end) >= today;
}
