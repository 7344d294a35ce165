// A case is anything that someone must attend to: it has a status, a timeline and a place in an inbox.
import { CASE_KINDS } from './caseKinds.js';
import { DAY, later } from './dates.js';

export const CASE_TYPES = Object.keys(CASE_KINDS);
const typesListedIn = (list) => CASE_TYPES.filter((type) => CASE_KINDS[type].listedIn.includes(list));
export const INBOX_TYPES = typesListedIn('inbox');
export const REPORT_TYPES = typesListedIn('reports');
export const SERVICE_TYPES = ['cleaning', 'repair', 'keys'];

/** The steps that lead on from a case's status, each with its `name`. */
export const stepsFrom = ({ type, status }) =>
  Object.entries(CASE_KINDS[type].steps)
    .filter(([, { from }]) => from.includes(status))
    .map(([name, step]) => ({ name, ...step }));

const CLOSED_STATUSES = ['resolved', 'done', 'cancelled', 'approved', 'accepted', 'declined', 'withdrawn'];

export const isOpenStatus = (status) => !CLOSED_STATUSES.includes(status);

export const awaitsDecision = (type, status) => CASE_KINDS[type].decidedIn === status;

/** Counts that could take in years of history stop here, so that they stay quick. */
export const MOST_COUNTED = 1000;

export const STALLED_DAYS = 3;

export const isStalled = ({ status, activityAt }, now) =>
  isOpenStatus(status) && activityAt <= later(now, -STALLED_DAYS * DAY);

/** What a case in this state is worth a mail for, if anything. */
export function newsOf({ type, status, urgent }) {
  if (awaitsDecision(type, status)) return 'decision';
  if (urgent && status === 'new') return 'report';
  return CASE_KINDS[type].news?.[status] ?? null;
}
