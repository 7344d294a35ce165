// The checklist that a stay is held to. Once it is stored, no retake or edit reaches it.
import { checklistOfStay, withEmptySlotsFilled } from '../checklists/reading.js';
import { linkPhotos } from '../photos.js';

async function storedItems({ db }, stay) {
  const row = await db
    .selectFrom('stayChecklists')
    .select('items')
    .where('stayId', '=', stay.id)
    .executeTakeFirst();
  return row && JSON.parse(row.items);
}

/** The stay's items, worded as they were written. */
export async function itemsOfStay(call, stay) {
  const stored = await storedItems(call, stay);
  return stored ? withEmptySlotsFilled(call, stay, stored) : checklistOfStay(call, stay);
}

/** The checklist of a locked stay, stored now if it was not before. */
export async function storeChecklist(call, stay) {
  const stored = await storedItems(call, stay);
  if (stored) return stored;

  const items = await checklistOfStay(call, stay);
  await call.db
    .insertInto('stayChecklists')
    .values({ stayId: stay.id, items: JSON.stringify(items), storedAt: call.now })
    .execute();
  // The pictures stay readable to this stay's people after the room has passed to others.
  await linkPhotos(call, items.map((item) => item.referencePhotoKey).filter(Boolean), 'stay', stay.id);
  return items;
}
