import { pageOf } from '../database/paging.js';
import { caseRows } from '../services/cases/reading.js';
import { loadPerson } from '../services/people/directory.js';

/** A move-out's reporter is its resident, whoever started it. */
export async function listPersonCases(call, { id, ...page }) {
  await loadPerson(call, id);
  return pageOf(
    caseRows(call).where('cases.reporterId', '=', id),
    page,
    { createdAt: 'cases.createdAt', id: 'cases.id' },
    'desc',
  );
}
