// The checklist that a stay is held to. Once it is stored, no retake or edit reaches it.
import { found } from '../../errors.js';
import { checklistOfStay, withEmptySlotsFilled, withRetiredItem } from '../checklists/reading.js';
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

/** The pictures stay readable to this stay's people after the room has passed to others. */
const linkReferences = (call, stay, items) =>
  linkPhotos(call, items.map((item) => item.referencePhotoKey).filter(Boolean), 'stay', stay.id);

/** The checklist of a locked stay, stored now if it was not before. */
export async function storeChecklist(call, stay) {
  const stored = await storedItems(call, stay);
  if (stored) return stored;

  const items = await checklistOfStay(call, stay);
  await call.db
    .insertInto('stayChecklists')
    .values({ stayId: stay.id, items: JSON.stringify(items), storedAt: call.now })
    .execute();
  await linkReferences(call, stay, items);
  return items;
}

/** The same, for words about `itemId`. If it was retired while they waited on a phone, this stay keeps it. */
export async function storeChecklistWith(call, stay, itemId) {
  const isNamed = ({ id }) => id === itemId;
  const stored = await storeChecklist(call, stay);
  if (stored.some(isNamed)) return stored;

  const items = found(await withRetiredItem(call, stay, stored, itemId));
  await call.db
    .updateTable('stayChecklists')
    .set({ items: JSON.stringify(items) })
    .where('stayId', '=', stay.id)
    .execute();
  await linkReferences(call, stay, items.filter(isNamed));
  return items;
}
