// A case is anything that someone must attend to: it has a status, a timeline and a place in an inbox.
import { DAY, later } from './dates.js';

export const CASE_TYPES = ['defect', 'request', 'move_out', 'extension', 'door_code'];
export const INBOX_TYPES = ['defect', 'request', 'move_out', 'extension'];
export const REPORT_TYPES = ['defect', 'request'];
export const SERVICE_TYPES = ['cleaning', 'repair', 'keys'];

/** For the types that staff move by hand: each status, and where it may go next. */
export const STATUS_MOVES = {
  defect: {
    new: ['seen', 'in_progress', 'resolved'],
    seen: ['in_progress', 'resolved'],
    in_progress: ['resolved'],
    resolved: ['in_progress'],
  },
  request: {
    new: ['scheduled', 'done', 'cancelled'],
    scheduled: ['done', 'cancelled'],
    done: [],
    cancelled: [],
  },
};

const CLOSED_STATUSES = ['resolved', 'done', 'cancelled', 'approved', 'accepted', 'declined', 'withdrawn'];

export const isOpenStatus = (status) => !CLOSED_STATUSES.includes(status);

export const awaitsDecision = (type, status) =>
  (type === 'move_out' && status === 'submitted') || (type === 'extension' && status === 'new');

/** Counts that could take in years of history stop here, so that they stay quick. */
export const MOST_COUNTED = 1000;

export const STALLED_DAYS = 3;

export const isStalled = ({ status, activityAt }, now) =>
  isOpenStatus(status) && activityAt <= later(now, -STALLED_DAYS * DAY);

/** What a case in this state is worth a mail for, if anything. */
export function newsOf({ type, status, urgent }) {
  if (awaitsDecision(type, status)) return 'decision';
  if (type === 'move_out' && ['returned', 'approved'].includes(status)) return 'result';
  if (['new', 'seen'].includes(status) && (type === 'defect' || urgent)) return 'report';
  return null;
}
