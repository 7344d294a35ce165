import { pageOf } from '../../database/paging.js';
import { caseRows, NEWEST_ACTIVITY } from '../cases/reading.js';
import { IN_INBOX } from '../cases/unread.js';
import { filtered } from './filters.js';
import { matchingSearch } from './search.js';

const LONGEST_WAITING = { waitingSince: 'cases.waitingSince', id: 'cases.id' };

/** One page of the inbox. `rows` is a query on the visible cases, for a caller that needs other columns. */
export async function listInbox(call, { q, limit, after, ...filters }, rows = caseRows(call)) {
  let query = filtered(rows.where(IN_INBOX), call.user, filters);
  if (q) query = query.where(await matchingSearch(call.user, q));
  return filters.needsDecision
    ? pageOf(query, { limit, after }, LONGEST_WAITING)
    : pageOf(query, { limit, after }, NEWEST_ACTIVITY, 'desc');
}
