import { updateRow } from '../../database/rows.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { maskForReader } from '../../policies/masking/maskCodes.js';
import { lockOpenStay, recordStayChange } from '../../records/stays.js';

/** The note is for contacts and staff. The resident never sees it. */
export async function noteStay(call, { id, note, base }) {
  const stay = await maskForReader(call, await lockOpenStay(call, id));
  refuseStaleEdit(stay, { note, base });
  if (note === (stay.note ?? '')) return id;
  await updateRow(call.db, 'stays', id, {
    note: note || null,
    noteBy: call.user.id,
    noteRoomId: stay.roomId,
    staffNote: null,
  });
  await recordStayChange(call, stay, 'note');
  return id;
}
