import { updateRow } from '../../database/rows.js';
import { openTurnover } from '../turnover.js';
import { recordStayChange } from './records.js';

/** Closes a stay that `lockStay` gave. `reason` is `approved`, `cancelled` or `staff`. */
export async function closeStay(call, stay, reason, note) {
  await updateRow(call.db, 'stays', stay.id, { closedAt: call.now, closeReason: reason });
  await recordStayChange(call, stay, 'closed', { reason, note });
  await openTurnover(call, stay);
}
