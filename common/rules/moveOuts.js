import { HOUR, later } from './dates.js';
import { moveOutOpensOn } from './stays.js';

export const CONDITIONS = ['ok', 'damaged', 'missing'];
export const MOVE_OUT_STATUSES = ['draft', 'submitted', 'returned', 'approved', 'withdrawn'];

const MOVE_IN_CHECK_LASTS = 48 * HOUR;

/** "Check your room" is offered from the first opening of Home during the stay. */
export const moveInCheckEndsAt = (stay) => later(stay.firstOpenedAt, MOVE_IN_CHECK_LASTS);

export const isMoveInCheckOpen = (stay, now) =>
  Boolean(stay.firstOpenedAt) && !stay.closedAt && new Date(now) < new Date(moveInCheckEndsAt(stay));

export const firstMoveOutDay = (stay) => [stay.start, moveOutOpensOn(stay)].sort()[1];

/** Staff may fill one in at any time, and a resident may go on with one that has been started. */
export const mayStartMoveOut = (role, stay, today) =>
  role === 'staff' || Boolean(stay.moveOutStatus) || today >= firstMoveOutDay(stay);

export const takesAnswers = (status) => status !== 'submitted' && status !== 'approved';

/** An answer that a reviewer must look at, in whichever round. */
export const isException = (answer) => answer.condition !== 'ok' || Boolean(answer.dispute);

export const hasChanged = (answer, earlier) =>
  answer.condition !== earlier.condition ||
  (answer.comment || '') !== (earlier.comment || '') ||
  answer.photoKeys.join() !== earlier.photoKeys.join();

/** `leavesAt` is an instant, or a date that lasts to its end. With no answer, the stay's last day counts. */
export function isStillLivingThere({ leavesAt, end }, { now, today }) {
  if (today > end) return false;
  return leavesAt?.includes('T') ? new Date(leavesAt) > new Date(now) : (leavesAt ?? end) >= today;
}
