import { sql } from 'kysely';
import { HAS_FINDINGS, IS_OPEN, IS_RAISED, IS_URGENT, ofCaseType } from '../../database/subsets.js';
import { decidableCases } from '../../policies/decisions.js';
import { onlyUnreadBy } from '../../services/cases/unread.js';

const awaitsDecisionBy = (user) => (eb) =>
  eb.and([eb('cases.waitingSince', 'is not', null), decidableCases(user)(eb)]);

/** `isStillLivingThere` as a filter. A departure is an instant, or a date that lasts to its end. */
export const isStillThere = ({ now, today }) => sql`(
  cases."leavesAt" is not null and
  case when length(cases."leavesAt") > 10 then cases."leavesAt" > ${now} else cases."leavesAt" >= ${today} end
)`;

/** The inbox's filters, search aside, as a condition on `cases`. */
export const passes = (call, filters) => (eb) => {
  const { user } = call;
  const { type, propertyId, unread, urgent, raised, ids, assignee, needsDecision } = filters;
  // "Mine" is about work to do, unless closed items are asked for.
  const state = filters.state ?? (assignee === 'me' && 'open');

  const conditions = [];
  if (type) conditions.push(ofCaseType(type));
  if (propertyId) conditions.push(eb('cases.propertyId', '=', propertyId));
  if (state) conditions.push(eb('cases.isOpen', '=', Number(state === 'open')));
  if (unread) conditions.push(onlyUnreadBy(user));
  if (urgent) conditions.push(IS_URGENT);
  if (raised) conditions.push(IS_RAISED);
  if (ids) conditions.push(eb('cases.id', 'in', ids));
  if (assignee === 'me') conditions.push(eb('cases.assigneeId', '=', user.id));
  if (assignee === 'none') conditions.push(eb('cases.assigneeId', 'is', null), IS_OPEN);
  if (needsDecision === true) conditions.push(awaitsDecisionBy(user)(eb));
  if (needsDecision === false) conditions.push(eb.not(awaitsDecisionBy(user)(eb)));
  if (filters.damageFound) conditions.push(HAS_FINDINGS);
  if (filters.isClean) conditions.push(eb('cases.exceptionCount', '=', 0), eb('cases.findingCount', '=', 0));
  if (filters.stillThere === true) conditions.push(isStillThere(call));
  if (filters.stillThere === false) conditions.push(sql`not ${isStillThere(call)}`);
  return eb.and(conditions);
};

export const filtered = (query, call, filters) => query.where(passes(call, filters));
