// A case is anything that someone must attend to: it has a status, a timeline and a place in an inbox.
import { CASE_KINDS } from './caseKinds.js';
import { dateIn, DAY, HOUR, MINUTE } from './dates.js';
import { isSameValue } from './edits.js';

export const CASE_TYPES = Object.keys(CASE_KINDS);
const typesListedIn = (list) => CASE_TYPES.filter((type) => CASE_KINDS[type].listedIn.includes(list));
export const INBOX_TYPES = typesListedIn('inbox');
export const REPORT_TYPES = typesListedIn('reports');
export const SERVICE_TYPES = ['cleaning', 'repair', 'keys'];

/** A kind's steps, each with its `name`. */
export const stepsOf = (type) =>
  Object.entries(CASE_KINDS[type].steps).map(([name, step]) => ({ name, by: ['staff'], ...step }));

export const STEP_REASONS = [...new Set(CASE_TYPES.flatMap(stepsOf).flatMap(({ reason }) => reason ?? []))];

export const stepsFrom = ({ type, status }) => stepsOf(type).filter(({ from }) => from.includes(status));

export function mayTake(step, record, user) {
  const reporter = record.reporterId === user.id;
  const is = { staff: user.role === 'staff', reporter, lockedOut: reporter && record.lockOut };
  return step.by.some((who) => is[who]);
}

/** Being opened or answered does not move a case on. */
const stillStandsAt = ({ type, status }, from) =>
  from === status || stepsOf(type).some((step) => step.on && step.from.includes(from) && step.to === status);

const wasRescheduled = (record, { scheduledDate, base = {} }) =>
  Object.hasOwn(base, 'scheduledDate') &&
  ![base.scheduledDate, scheduledDate].some((date) => isSameValue(date, record.scheduledDate));

/** Whether the sender saw another status or date than the case has now. */
export const hasMovedOn = (record, input) =>
  Boolean(input.from && !stillStandsAt(record, input.from)) || wasRescheduled(record, input);

/** Whether staff work these cases off step by step, and so owe an answer on them. */
export const isJobType = (type) => Object.keys(CASE_KINDS[type].steps).length > 0;

const CLOSED_STATUSES = ['resolved', 'done', 'cancelled', 'approved', 'accepted', 'declined', 'withdrawn'];

export const isOpenStatus = (status) => !CLOSED_STATUSES.includes(status);

export const awaitsDecision = (type, status) => CASE_KINDS[type].decidedIn === status;

/** Counts that could take in years of history stop here, so that they stay quick. */
export const MOST_COUNTED = 1000;

const STALLED_DAYS = 3;

/** How many days staff have been silent on a job, or 0 while that is no cause for concern. */
export function stalledDays({ unansweredSince, askedBy, scheduledDate }, { now, today }) {
  if (!unansweredSince || (!askedBy && scheduledDate >= today)) return 0;
  const days = Math.floor((new Date(now) - new Date(unansweredSince)) / DAY);
  return days >= STALLED_DAYS ? days : 0;
}

export const wasChasedOn = (day, events, timeZone) =>
  events.some(({ reason, at }) => reason === 'chased' && dateIn(timeZone, at) === day);

/** An older lock-out raises no alarm when it arrives, and its author may send another. */
export const isFreshLockOut = (writtenAt, now) => new Date(now) - new Date(writtenAt) <= HOUR;

/** After this long with nobody on it, staff are mailed again. */
export const LOCK_OUT_PATIENCE = 10 * MINUTE;

export const asksToBeLetIn = ({ type, urgent }) => type === 'keys' && Boolean(urgent);

export const isLiveLockOut = ({ lockOut, urgent, status }) =>
  Boolean(lockOut && urgent) && isOpenStatus(status);

/** The one word for what an event did: its reason, `status`, `scheduled`, `comment`, `assigned` and so on. */
export function happeningOf({
  from,
  to,
  reason,
  internal,
  scheduledDate,
  comment,
  photoKeys,
  assigns,
  assigneeId,
}) {
  if (internal) return 'note';
  if (reason) return reason;
  if (scheduledDate) return 'scheduled';
  if (from !== to) return 'status';
  if (comment) return 'comment';
  if (photoKeys?.length > 0) return 'photos';
  if (assigns) return assigneeId ? 'assigned' : 'unassigned';
  return 'updated';
}

/** What a case in this state is worth a mail for, if anything. */
export function newsOf({ type, status, urgent, chased, reason }) {
  if (awaitsDecision(type, status)) return 'decision';
  if (chased || (urgent && status === 'new')) return 'report';
  if (reason === 'withdrawn') return null;
  return CASE_KINDS[type].news?.[status] ?? null;
}
