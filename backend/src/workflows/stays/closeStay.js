import { updateRow } from '../../database/rows.js';
import { moveCase } from '../../services/cases/lifecycle.js';
import { findOpenCaseOfStay } from '../../services/cases/ofStay.js';
import { openTurnover } from '../../services/locks/lockJobs.js';
import { recordStayChange } from '../../records/stays.js';

/** A request to extend is about the end that the stay had when it was made. */
export async function withdrawExtension(call, stay) {
  const request = await findOpenCaseOfStay(call, stay.id, 'extension');
  if (request) await moveCase(call, request, { to: 'withdrawn' });
}

/** Closes a stay that `lockStay` gave. `reason` is `approved`, `cancelled` or `staff`. */
export async function closeStay(call, stay, reason, note) {
  await updateRow(call.db, 'stays', stay.id, { closedAt: call.now, closeReason: reason });
  await recordStayChange(call, stay, 'closed', { reason, note });
  await withdrawExtension(call, stay);
  await openTurnover(call, stay);
}
