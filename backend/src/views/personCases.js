import { pageOf } from '../database/paging.js';
import { caseRows, NEWEST_ACTIVITY } from '../services/cases/reading.js';
import { loadPerson } from '../services/people/directory.js';

/** A move-out's reporter is its resident, whoever started it. */
export async function listPersonCases(call, { id, ...page }) {
  await loadPerson(call, id);
  return pageOf(caseRows(call).where('cases.reporterId', '=', id), page, NEWEST_ACTIVITY, 'desc');
}
