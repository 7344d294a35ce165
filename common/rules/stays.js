import { addDays, daysBetween } from './dates.js';

export const STAY_STATUSES = ['upcoming', 'active', 'moving_out', 'closed'];
export const MOVE_OUT_WINDOW_DAYS = 7;
export const HELP_AFTER_CLOSING_DAYS = 14;
/** How far ahead the portfolio counts a stay as arriving or leaving. */
export const SOON_DAYS = 7;
export const ARRIVALS_AHEAD_DAYS = 30;
/** The extensions that a form offers at one tap. */
export const USUAL_WEEKS = [1, 2, 4];
export const READINESS_CHECKS = ['inviteAccepted', 'documentsSigned', 'photosTaken', 'doorCodeChanged'];

export function stayStatus(stay, today) {
  if (stay.closedAt) return 'closed';
  if (today < stay.start) return 'upcoming';
  return stay.moveOutStatus || today > stay.end ? 'moving_out' : 'active';
}

export const daysRemaining = (stay, today) => Math.max(0, daysBetween(today, stay.end));

export const isDoorCodeWindowOpen = (stay, today) =>
  !stay.closedAt && stay.start <= today && today <= stay.end;

export const hasMovedIn = (stay, today) => stay.start <= today;

export const moveOutOpensOn = (stay) => addDays(stay.end, -MOVE_OUT_WINDOW_DAYS);

/** Both ends are inclusive: a stay that ends on the 10th overlaps one that starts on the 10th. */
export const overlaps = (one, other) => one.start <= other.end && other.start <= one.end;
