import { preparedPages } from '../../database/paging.js';
import { caseRows, casesWithNames, NEWEST_ACTIVITY } from '../cases/reading.js';
import { IN_INBOX } from '../cases/unread.js';
import { filtered } from './filters.js';
import { casesWith, matchingSearch, rareWordsOf } from './search.js';

const LONGEST_WAITING = { waitingSince: 'cases.waitingSince', id: 'cases.id' };

const orderOf = ({ needsDecision }) => (needsDecision ? [LONGEST_WAITING, 'asc'] : [NEWEST_ACTIVITY, 'desc']);

function pagesOf(casesOf) {
  const readPage = preparedPages(async (call, { q, rareWords, ...filters }) => {
    const cases = casesOf(call, rareWords && casesWith(call.db, rareWords));
    const query = filtered(cases.where(IN_INBOX), call.user, filters);
    return q ? query.where(await matchingSearch(call, q)) : query;
  }, orderOf);
  return async (call, input) =>
    readPage(call, input.q ? { ...input, rareWords: await rareWordsOf(call, input.q) } : input);
}

/** One page of the inbox. */
export const listInbox = pagesOf(caseRows);

/** The same page, with every column. */
export const listInboxInFull = pagesOf(casesWithNames);
