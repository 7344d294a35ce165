import { pageOf } from '../database/paging.js';
import { loadRoom } from '../records/rooms.js';
import { caseRows } from '../services/cases/reading.js';
import { loadPerson } from '../services/people/directory.js';

const CREATED = { createdAt: 'cases.createdAt', id: 'cases.id' };

/** The cases of one person or room, newest first. `loadOwner` refuses one that the caller may not see. */
const historyBy =
  (column, loadOwner) =>
  async (call, { id, ...page }) => {
    await loadOwner(call, id);
    return pageOf(caseRows(call).where(column, '=', id), page, CREATED, 'desc');
  };

/** A move-out's reporter is its resident, whoever started it. */
export const listPersonCases = historyBy('cases.reporterId', loadPerson);

export const listRoomCases = historyBy('cases.roomId', loadRoom);
