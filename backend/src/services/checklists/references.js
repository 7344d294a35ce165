import { dateIn } from '@tenant-housing/common/rules/dates';
import { lockRows, newId } from '../../database/rows.js';
import { found } from '../../errors.js';
import { attachPhotos, linkPhotos } from '../photos.js';
import { checklistChanged } from './counts.js';

export const findItem = async ({ db }, id) =>
  found(await db.selectFrom('checklistItems').selectAll().where('id', '=', id).executeTakeFirst());

/**
 * Adds a photo and keeps the earlier ones. A queued photo brings the time of the tap, which can be neither
 * before its item was made nor in the future.
 */
export async function addReferencePhoto(call, { id, referencePhotoKey: key, takenAt: tappedAt = call.now }) {
  const { roomId, createdAt } = await findItem(call, id);
  await lockRows(call.db, 'rooms', [roomId]);

  const [, takenAt] = [createdAt, tappedAt, call.now].sort();
  const photo = { id: newId(), itemId: id, roomId, key, takenAt, createdAt: call.now };
  await attachPhotos(call, [key], 'reference', photo.id);
  await call.db
    .insertInto('referencePhotos')
    .values({ ...photo, takenOn: dateIn(call.settings.timeZone, takenAt) })
    .execute();
  await checklistChanged(call, roomId);
  return id;
}

/** Gives the item `toId` the newest photo of the one that it replaces. */
export async function passPhotoOn(call, fromId, toId) {
  const newest = await call.db
    .selectFrom('referencePhotos')
    .selectAll()
    .where('itemId', '=', fromId)
    .orderBy('takenAt', 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (!newest) return;
  const photo = { ...newest, id: newId(), itemId: toId };
  await call.db.insertInto('referencePhotos').values(photo).execute();
  await linkPhotos(call, [photo.key], 'reference', photo.id);
}

/** These items no longer look like their photos. The caller holds the room's lock. */
export async function askForRetakes(call, roomId, itemIds) {
  if (itemIds.length === 0) return;
  await call.db.updateTable('checklistItems').set('changedAt', call.now).where('id', 'in', itemIds).execute();
  await checklistChanged(call, roomId);
}
