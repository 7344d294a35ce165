import { addDays, dateIn, daysBetween } from './dates.js';

export const STAY_STATUSES = ['upcoming', 'active', 'moving_out', 'closed'];
const DAYS_TO_ARRIVE = 3;
const LONGEST_ROTATION_DAYS = 2 * 366;
/** How far into the past a contact can put a stay's end. */
export const BACKDATING_DAYS = 7;
export const MOVE_OUT_WINDOW_DAYS = 7;
export const HELP_AFTER_CLOSING_DAYS = 14;
/** How far ahead the portfolio counts a stay as arriving or leaving. */
export const SOON_DAYS = 7;
/** How far ahead arrivals are listed, and marked when they are not ready. */
export const ARRIVALS_AHEAD_DAYS = 30;
/** What People and Arrivals can be sorted by. */
export const STAY_SORTS = ['name', 'room', 'start', 'end', 'project'];
/** The extensions that a form offers at one tap. */
export const USUAL_WEEKS = [1, 2, 4];
export const READINESS_CHECKS = [
  'inviteAccepted',
  'documentsSigned',
  'photosTaken',
  'doorCodeChanged',
  'roomCleaned',
];

/** The checks that apply to an arrival. */
export const checksOf = ({ notNeeded = [] }) =>
  READINESS_CHECKS.filter((check) => !notNeeded.includes(check));

export function stayStatus(stay, today) {
  if (stay.closedAt) return 'closed';
  if (today < stay.start) return 'upcoming';
  return stay.moveOutStatus || today > stay.end ? 'moving_out' : 'active';
}

/** What the portfolio calls a stay. Each has its text at `portfolio.states.<state>`. */
export function stayState(stay, today) {
  if (stay.status === 'closed' || stay.end < today) return 'past';
  if (!stay.userId) return 'blocked';
  if (stay.start > today) return 'arriving';
  return stay.end <= addDays(today, SOON_DAYS) ? 'leaving' : 'occupied';
}

/** The day that a swap is offered for. It is tomorrow where the stays allow, since today would end both codes at once. */
export function usualSwapDay(stays, today) {
  const soonest = stays.every(({ end }) => end > today) ? addDays(today, 1) : today;
  const isArrivalDay = stays.every(({ start }) => start === today);
  return [isArrivalDay ? today : soonest, ...stays.map(({ start }) => start)].sort().at(-1);
}

export const daysRemaining = (stay, today) => Math.max(0, daysBetween(today, stay.end));

export const isDoorCodeWindowOpen = (stay, today) =>
  !stay.closedAt && stay.start <= today && today <= stay.end;

/** From then on only staff can cancel the stay, replace its resident, move its first day or record a no-show. */
export const hasMovedIn = (stay, today) =>
  stay.start <= today &&
  Boolean(stay.arrivedAt || stay.doorCodeSentAt || daysBetween(stay.start, today) >= DAYS_TO_ARRIVE);

/** A stay that closed early lasted only until that day. A cancelled one keeps the days that were booked. */
export function lastDayOf({ start, end, closedAt, closeReason }, timeZone) {
  if (!closedAt || closeReason === 'cancelled') return end;
  const closedOn = dateIn(timeZone, closedAt);
  return start <= closedOn && closedOn < end ? closedOn : end;
}

export function problemOfRotationEnd(until, today) {
  if (until < today) return 'in_the_past';
  return until > addDays(today, LONGEST_ROTATION_DAYS) ? 'too_far_ahead' : null;
}

export const moveOutOpensOn = (stay) => addDays(stay.end, -MOVE_OUT_WINDOW_DAYS);

/** Both ends are inclusive: a stay that ends on the 10th overlaps one that starts on the 10th. */
export const overlaps = (one, other) => one.start <= other.end && other.start <= one.end;
