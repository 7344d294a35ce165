import { sql } from 'kysely';
import { HAS_FINDINGS, IS_OPEN, IS_RAISED, IS_URGENT, ofCaseType } from '../../database/subsets.js';
import { decidableCases } from '../../policies/decisions.js';
import { onlyUnreadBy } from '../../services/cases/unread.js';

const awaitsDecisionBy = (user) => (eb) =>
  eb.and([eb('cases.waitingSince', 'is not', null), decidableCases(user)(eb)]);

/** `isStillLivingThere` as a filter. A departure is an instant, or a date that lasts to its end. */
const isStillThere = ({ now, today }) => sql`(
  cases."leavesAt" is not null and
  case when length(cases."leavesAt") > 10 then cases."leavesAt" > ${now} else cases."leavesAt" >= ${today} end
)`;

/** Narrows a query on `cases` by the inbox's filters, search aside. */
export function filtered(query, call, filters) {
  const { user } = call;
  const { type, propertyId, unread, urgent, raised, ids, assignee, needsDecision } = filters;
  // "Mine" is about work to do, unless closed items are asked for.
  const state = filters.state ?? (assignee === 'me' && 'open');

  if (type) query = query.where(ofCaseType(type));
  if (propertyId) query = query.where('cases.propertyId', '=', propertyId);
  if (state) query = query.where('cases.isOpen', '=', Number(state === 'open'));
  if (unread) query = query.where(onlyUnreadBy(user));
  if (urgent) query = query.where(IS_URGENT);
  if (raised) query = query.where(IS_RAISED);
  if (ids) query = query.where('cases.id', 'in', ids);
  if (assignee === 'me') query = query.where('cases.assigneeId', '=', user.id);
  if (assignee === 'none') query = query.where('cases.assigneeId', 'is', null).where(IS_OPEN);
  if (needsDecision === true) query = query.where(awaitsDecisionBy(user));
  if (needsDecision === false) query = query.where((eb) => eb.not(awaitsDecisionBy(user)(eb)));
  if (filters.damageFound) query = query.where(HAS_FINDINGS);
  if (filters.isClean)
    query = query.where('cases.exceptionCount', '=', 0).where('cases.findingCount', '=', 0);
  if (filters.stillThere === true) query = query.where(isStillThere(call));
  if (filters.stillThere === false) query = query.where(sql`not ${isStillThere(call)}`);
  return query;
}
