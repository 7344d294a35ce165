import { preparedPages } from '../../database/paging.js';
import { shortlisted } from '../../database/shortlists.js';
import { caseRows, casesWithNames, NEWEST_ACTIVITY } from '../../services/cases/reading.js';
import { IN_INBOX } from '../../services/cases/unread.js';
import { filtered } from './filters.js';
import { fewCandidates, matchingSearch } from './search.js';

const LONGEST_WAITING = { waitingSince: 'cases.waitingSince', id: 'cases.id' };

const orderOf = ({ needsDecision }) => (needsDecision ? [LONGEST_WAITING, 'asc'] : [NEWEST_ACTIVITY, 'desc']);

function pagesOf(casesOf) {
  const readPage = preparedPages(async (call, { q, ...filters }, { rowids }) => {
    const cases = casesOf(call, rowids && shortlisted('cases', rowids));
    const query = filtered(cases.where(IN_INBOX), call.user, filters);
    return q ? query.where(await matchingSearch(call, q)) : query;
  }, orderOf);
  return async (call, input) =>
    readPage(call, input, input.q ? { rowids: await fewCandidates(call, input.q) } : {});
}

/** One page of the inbox. */
export const listInbox = pagesOf(caseRows);

/** The same page, with every column. */
export const listInboxInFull = pagesOf(casesWithNames);
