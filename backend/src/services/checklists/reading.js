import { byArea } from '@tenant-housing/common/rules/checklists';
import { dateIn, endOfDay } from '@tenant-housing/common/rules/dates';
import { withTranslations } from './wordings.js';

const earliest = (...instants) => instants.filter(Boolean).sort()[0];
const latest = (...values) => values.sort().at(-1);
const inAreas = (items) => byArea(items).flatMap((group) => group.items);

/** Every item that the room has ever had, in order, each with all its photos, oldest first. */
async function historyOf({ db }, roomId) {
  const rows = await db
    .selectFrom('checklistItems as items')
    .innerJoin('checklistWordings as wordings', 'wordings.id', 'items.wordingId')
    .leftJoin('referencePhotos as photos', 'photos.itemId', 'items.id')
    .selectAll('items')
    .select(['area', 'label', 'translations', 'key', 'takenAt'])
    .where('items.roomId', '=', roomId)
    .orderBy('position')
    .orderBy('takenAt')
    .orderBy('photos.id')
    .execute();

  const items = new Map();
  for (const { key, takenAt, ...item } of rows) {
    if (!items.has(item.id)) items.set(item.id, { ...withTranslations(item), photos: [] });
    if (key) items.get(item.id).photos.push({ key, takenAt });
  }
  return [...items.values()];
}

const withPhoto = ({ id, roomId, area, label, translations, photoWanted }, photo) => ({
  id,
  roomId,
  area,
  label,
  translations,
  photoWanted: Boolean(photoWanted),
  referencePhotoKey: photo?.key ?? null,
  referenceTakenAt: photo?.takenAt ?? null,
});

function asItStands(item) {
  const photo = item.photos.at(-1);
  return { ...withPhoto(item, photo), needsRetake: Boolean(photo && photo.takenAt < item.changedAt) };
}

/** What staff work on: the room's items with their newest photos. */
export const currentChecklist = async (call, roomId) =>
  inAreas((await historyOf(call, roomId)).filter((item) => !item.retiredAt).map(asItStands));

export const currentItem = async (call, roomId, id) =>
  asItStands((await historyOf(call, roomId)).find((item) => item.id === id));

function itemAsOf(item, { instant, until }) {
  const inTime = item.photos.findLast(({ takenAt }) => takenAt < instant);
  const photo = inTime ?? item.photos.find(({ takenAt }) => takenAt < until);
  return { ...withPhoto(item, photo), takenAfterMoveIn: Boolean(photo && !inTime) };
}

/**
 * The room's items and photos as they stood just before `instant`, worded as they were written (see
 * `inLanguage`). What was lacking then is filled with the first that came later, but before `until`: an item's
 * photo, or the whole checklist of a room that had none.
 */
async function checklistAsOf(call, roomId, { instant, until }) {
  const history = await historyOf(call, roomId);
  const itemsAt = (moment) =>
    history.filter(({ createdAt, retiredAt }) => createdAt < moment && (!retiredAt || retiredAt >= moment));

  let items = itemsAt(instant);
  const firstAdded = earliest(...history.map(({ createdAt }) => createdAt).filter((at) => at >= instant));
  if (items.length === 0 && firstAdded) {
    const { timeZone } = call.settings;
    items = itemsAt(earliest(endOfDay(timeZone, dateIn(timeZone, firstAdded)), until));
  }

  return inAreas(items).map((item) => itemAsOf(item, { instant, until }));
}

/** A stay takes nothing from after `until`: that is the next occupant's. */
function periodOf({ settings }, { start, end, bookedOn, closedAt }) {
  const endOf = (date) => earliest(endOfDay(settings.timeZone, latest(date, bookedOn)), closedAt);
  return { instant: endOf(start), until: endOf(end) };
}

/** The checklist that a stay is held to. */
export const checklistOfStay = (call, stay) => checklistAsOf(call, stay.roomId, periodOf(call, stay));

/** `items` with the retired item `id` among them, if the stay's checklist showed it at some time. Otherwise nothing. */
export async function withRetiredItem(call, stay, items, id) {
  const period = periodOf(call, stay);
  const item = (await historyOf(call, stay.roomId)).find((other) => other.id === id);
  const wasShown = item?.retiredAt > stay.createdAt && item.createdAt < period.instant;
  return wasShown ? inAreas([...items, itemAsOf(item, period)]) : undefined;
}

/** A stay's stored items. One without a photo takes the first that has arrived since, so no later one replaces it. */
export async function withEmptySlotsFilled(call, stay, items) {
  const emptyIds = items.filter((item) => !item.referencePhotoKey).map(({ id }) => id);
  if (emptyIds.length === 0) return items;
  const { instant, until } = periodOf(call, stay);
  const photos = await call.db
    .selectFrom('referencePhotos')
    .select(['itemId', 'key', 'takenAt'])
    .where('itemId', 'in', emptyIds)
    .where('takenAt', '<', until)
    .orderBy('id')
    .execute();

  return items.map((item) => {
    const photo = photos.find(({ itemId }) => itemId === item.id);
    return photo ? { ...withPhoto(item, photo), takenAfterMoveIn: photo.takenAt >= instant } : item;
  });
}
