import { inLanguage, withKnownArea } from '@tenant-housing/common/rules/checklists';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { loadRoom, lockRoom } from '../../records/rooms.js';
import { announceChecklists, checklistChanged } from './counts.js';
import { currentChecklist, currentItem } from './reading.js';
import { addReferencePhoto, findItem } from './references.js';
import { storeWordings } from './wordings.js';

async function lockChecklist(call, roomId) {
  await lockRoom(call, roomId);
  return currentChecklist(call, roomId);
}

export async function loadRoomChecklist(call, roomId) {
  const { label, propertyName } = await loadRoom(call, roomId);
  return { roomId, roomLabel: label, propertyName, items: await currentChecklist(call, roomId) };
}

export async function loadItem(call, id) {
  const { roomId } = await findItem(call, id);
  return inLanguage(await currentItem(call, roomId, id), call.user.language);
}

export async function addItem(call, { id: roomId, referencePhotoKey, photoWanted = false, ...wording }) {
  const items = await lockChecklist(call, roomId);
  if (items.length >= LIMITS.checklistItems)
    throw new Refusal('checklist_full', { limit: LIMITS.checklistItems });

  const id = newId();
  const [wordingId] = await storeWordings(call, [withKnownArea(wording, items, call.user.language)]);
  const position = call.db
    .selectFrom('checklistItems')
    .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', 1).as('next'))
    .where('roomId', '=', roomId);
  await call.db
    .insertInto('checklistItems')
    .values({ id, roomId, wordingId, position, photoWanted: Number(photoWanted), createdAt: call.now })
    .execute();

  if (referencePhotoKey) await addReferencePhoto(call, { id, referencePhotoKey });
  else await checklistChanged(call, roomId);
  return id;
}

/** A move-out that has stored its checklist goes on asking for what it did. */
export async function setPhotoWanted(call, { id, photoWanted }) {
  const { roomId } = await findItem(call, id);
  await updateRow(call.db, 'checklistItems', id, { photoWanted: Number(photoWanted) });
  announceChecklists(call, roomId);
  return id;
}

/** The item leaves the checklist of later stays. Stays that have begun keep it. */
export async function retireItem(call, { id }) {
  const { roomId, retiredAt } = await findItem(call, id);
  await lockRows(call.db, 'rooms', [roomId]);
  if (!retiredAt) await updateRow(call.db, 'checklistItems', id, { retiredAt: call.now });
  await checklistChanged(call, roomId);
  return id;
}

/** Items that `itemIds` leaves out, such as one that a colleague has just added, go last. */
export async function reorderItems(call, { id: roomId, itemIds }) {
  const current = (await lockChecklist(call, roomId)).map(({ id }) => id);
  const order = new Set([...itemIds.filter((id) => current.includes(id)), ...current]);
  for (const [position, id] of [...order].entries())
    await updateRow(call.db, 'checklistItems', id, { position });
  await checklistChanged(call, roomId);
  return roomId;
}
