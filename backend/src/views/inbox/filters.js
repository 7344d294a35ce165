import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { unindexed } from '../../database/rows.js';
import { decidableCases } from '../../policies/decisions.js';
import { isUnreadBy } from '../../services/cases/unread.js';

// Spelled as in the partial indexes, which SQLite otherwise passes over.
const IS_WAITING = sql`cases."waitingSince" is not null`;
const IS_URGENT = sql`cases.urgent = 1 and cases."isOpen" = 1`;
export const IS_DECISION = sql`cases.type in ('move_out', 'extension')`;
const NEEDS_SOMEONE = sql`cases."assigneeId" is null and cases."isOpen" = 1`;

const awaitsDecisionBy = (user) => (eb) => eb.and([IS_WAITING, decidableCases(user)(eb)]);

/** Narrows a query on `cases` by the inbox's filters, search aside. */
export function filtered(query, user, filters) {
  const { type, propertyId, unread, urgent, assignee, needsDecision } = filters;
  // "Mine" is about work to do, unless closed items are asked for.
  const state = filters.state ?? (assignee === 'me' && 'open');

  if (type) query = query.where('cases.type', '=', type);
  if (type && !REPORT_TYPES.includes(type)) query = query.where(IS_DECISION);
  if (propertyId) query = query.where('cases.propertyId', '=', propertyId);
  const isInState = (eb) => eb('cases.isOpen', '=', Number(state === 'open'));
  // Far fewer wait for a decision than are open.
  if (state) query = query.where(needsDecision ? unindexed(isInState) : isInState);
  if (unread) query = query.where(isUnreadBy(user));
  if (urgent) query = query.where(IS_URGENT);
  if (assignee === 'me') query = query.where('cases.assigneeId', '=', user.id);
  if (assignee === 'none') query = query.where(NEEDS_SOMEONE);
  if (needsDecision === true) query = query.where(awaitsDecisionBy(user));
  if (needsDecision === false) query = query.where((eb) => eb.not(awaitsDecisionBy(user)(eb)));
  return query;
}
