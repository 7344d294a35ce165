import { isMoveInCheckOpen } from '@tenant-housing/common/rules/moveOuts';
import { updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { announceStay, lockStay } from '../../records/stays.js';
import { inferArrival } from '../stays/arrival.js';
import { storeChecklistWith } from './snapshot.js';
import { addStatement } from './statements.js';

/** A stay whose first day was moved after the resident had opened it still takes what they wrote. */
async function lockBegunStay(call, id) {
  const stay = await lockStay(call, id);
  if (call.today < stay.start && !stay.firstOpenedAt) throw new Refusal('status_not_allowed');
  await inferArrival(call, id);
  return stay;
}

/** A note that waited in an outbox is never refused for its age. It is dated on arrival and marked as late. */
export async function addMoveInNote(call, { id, itemId, ...note }) {
  const stay = await lockBegunStay(call, id);
  await storeChecklistWith(call, stay, itemId);

  const isLate = Number(Boolean(stay.firstOpenedAt ?? stay.closedAt) && !isMoveInCheckOpen(stay, call.now));
  announceStay(call, stay, 'progress');
  return addStatement(call, 'moveInNotes', stay, note, { itemId, isLate });
}

/** The resident has looked the room over, so Home asks no more. Notes can still be added. */
export async function finishMoveInCheck(call, { id }) {
  const stay = await lockBegunStay(call, id);
  await updateRow(call.db, 'stays', id, { roomCheckedAt: stay.roomCheckedAt ?? call.now });
  announceStay(call, stay, 'progress');
  return id;
}
