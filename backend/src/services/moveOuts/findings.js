// What joins the evidence from outside the rounds: move-in notes, inspections and defects.
import { isMoveInCheckOpen } from '@tenant-housing/common/rules/moveOuts';
import { newId, updateRow } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { activeContacts } from '../../policies/decisions.js';
import { moveCase, createCase } from '../cases/lifecycle.js';
import { attachPhotos, linkPhotos } from '../photos.js';
import { loadRoom } from '../../records/rooms.js';
import { announceStay, lockStay } from '../../records/stays.js';
import { moveOutNotice } from './notices.js';
import { itemsOfStay, storeChecklist } from './snapshot.js';
import { answersOf, lockMoveOut } from './state.js';

async function addFinding(call, table, stay, { photoKeys, ...columns }) {
  const id = newId();
  await attachPhotos(call, photoKeys, 'stay', stay.id);
  await call.db
    .insertInto(table)
    .values({
      id,
      stayId: stay.id,
      ...columns,
      photoKeys: JSON.stringify([...new Set(photoKeys)]),
      at: call.now,
    })
    .execute();
  announceStay(call, stay);
  return id;
}

/** A note that waited in an outbox is never refused for its age. It is dated on arrival and marked as late. */
export async function addMoveInNote(call, { id, itemId, comment, photoKeys }) {
  const stay = await lockStay(call, id);
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (call.today < stay.start) throw new Refusal('status_not_allowed');
  found((await storeChecklist(call, stay)).find((item) => item.id === itemId));

  const isLate = Number(Boolean(stay.firstOpenedAt) && !isMoveInCheckOpen(stay, call.now));
  return addFinding(call, 'moveInNotes', stay, { itemId, comment: comment || null, photoKeys, isLate });
}

/** The resident has looked the room over, so Home asks no more. Notes can still be added. */
export async function finishMoveInCheck(call, { id }) {
  const stay = await lockStay(call, id);
  if (call.today < stay.start) throw new Refusal('status_not_allowed');
  await updateRow(call.db, 'stays', id, { roomCheckedAt: stay.roomCheckedAt ?? call.now });
  announceStay(call, stay);
  return id;
}

export async function addInspection(call, { id, comment, photoKeys }) {
  const { stay, record, status } = await lockMoveOut(call, id);
  found(stay.userId);
  const inspectionId = await addFinding(call, 'inspections', stay, {
    comment,
    photoKeys,
    byUserId: call.user.id,
  });

  if (status !== 'draft' || record?.overdue) {
    await moveCase(call, record, { comment, photoKeys });
  } else {
    // A draft is in no inbox, so its people are told one by one.
    const contacts = await activeContacts(call.db)
      .select('id')
      .where('companyId', '=', stay.companyId)
      .execute();
    for (const userId of [stay.userId, ...contacts.map((contact) => contact.id)]) {
      await notify(call, userId, moveOutNotice('moveOut.notices.inspected', stay));
    }
  }
  return inspectionId;
}

/** Gives the defect's id. An item becomes one defect, however many ask. */
export async function turnItemIntoDefect(call, { id, itemId, text }) {
  const { stay, round } = await lockMoveOut(call, id);
  const link = { stayId: id, itemId };
  const earlier = await call.db
    .selectFrom('moveOutDefects')
    .select('defectId')
    .where((eb) => eb.and(link))
    .executeTakeFirst();
  if (earlier) return earlier.defectId;

  const item = found((await itemsOfStay(call, stay)).find((candidate) => candidate.id === itemId));
  const answer = (await answersOf(call, stay, round)).find((candidate) => candidate.itemId === itemId);
  if (!answer || answer.condition === 'ok') throw new Refusal('status_not_allowed');

  const room = await loadRoom(call, stay.roomId);
  const defect = await createCase(call, {
    type: 'defect',
    roomId: room.id,
    propertyId: room.propertyId,
    companyId: room.contractCompanyId,
    reporterId: call.user.id,
    text,
    location: item.area,
    photoKeys: answer.photoKeys,
  });
  await linkPhotos(call, answer.photoKeys, 'case', defect.id);
  await call.db
    .insertInto('moveOutDefects')
    .values({ ...link, defectId: defect.id })
    .execute();
  announceStay(call, stay);
  return defect.id;
}
