import { preparedPages } from '../../database/paging.js';
import { caseRows, casesWithNames, NEWEST_ACTIVITY } from '../cases/reading.js';
import { IN_INBOX } from '../cases/unread.js';
import { filtered } from './filters.js';
import { matchingSearch } from './search.js';

const LONGEST_WAITING = { waitingSince: 'cases.waitingSince', id: 'cases.id' };

const orderOf = ({ needsDecision }) => (needsDecision ? [LONGEST_WAITING, 'asc'] : [NEWEST_ACTIVITY, 'desc']);

const pagesOf = (casesOf) =>
  preparedPages(async (call, { q, ...filters }) => {
    const query = filtered(casesOf(call).where(IN_INBOX), call.user, filters);
    return q ? query.where(await matchingSearch(call.user, q)) : query;
  }, orderOf);

/** One page of the inbox. */
export const listInbox = pagesOf(caseRows);

/** The same page, with every column. */
export const listInboxInFull = pagesOf(casesWithNames);
