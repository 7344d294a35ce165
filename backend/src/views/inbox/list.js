import { chainedPageOf, pageOf, preparedPages } from '../../database/paging.js';
import { IN_INBOX } from '../../database/subsets.js';
import { caseRows, casesWithNames, NEWEST_ACTIVITY } from '../../services/cases/reading.js';
import { filtered } from './filters.js';
import { bestFirst, searchedCases } from './search.js';

const LONGEST_WAITING = { waitingSince: 'cases.waitingSince', id: 'cases.id' };

const orderOf = ({ needsDecision }) => (needsDecision ? [LONGEST_WAITING, 'asc'] : [NEWEST_ACTIVITY, 'desc']);

function pagesOf(casesOf) {
  const listed = (call, filters, cases) => filtered(casesOf(call, cases).where(IN_INBOX), call, filters);
  const readPage = preparedPages(listed, orderOf);
  return async (call, { q, ...input }) => {
    const [order, direction] = orderOf(input);
    // Each list of ids would add an entry to the cache of prepared queries.
    if (!q) return input.ids ? pageOf(listed(call, input), input, order, direction) : readPage(call, input);
    const matches = listed(call, input, await searchedCases(call, q));
    const sources = (await bestFirst(call, matches, q)).map((query) => ({ query, order }));
    return chainedPageOf(sources, input, direction);
  };
}

/** One page of the inbox. */
export const listInbox = pagesOf(caseRows);

/** The same page, with every column. */
export const listInboxInFull = pagesOf(casesWithNames);
