import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { LANGUAGES, LIMITS } from '@tenant-housing/common/rules/limits';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { announceChecklists, recount } from './counts.js';
import { passPhotoOn } from './references.js';
import { loadTemplate, slotsOf } from './templates.js';
import { loadWordings } from './wordings.js';

const nameOf = ({ area, label }) => fold(`${area}\n${label}`);
const namesOf = (wording) =>
  [wording, ...LANGUAGES.map((language) => inLanguage(wording, language))].map(nameOf);

/**
 * Whether a room's item is the one that a template offers, perhaps written in another language. Shared translations
 * alone do not make it so: a renamed item may still carry those of its old name.
 */
function isSameItem(inRoom, offered) {
  const isTranslated = Object.values(inRoom.translations).some(({ label }) => label);
  return (
    namesOf(inRoom).includes(nameOf(offered)) || (!isTranslated && namesOf(offered).includes(nameOf(inRoom)))
  );
}

const insertItems = prepared(({ db }, { ids, wordingIds, positions, photosWanted, ...shared }) =>
  db.insertInto('checklistItems').values(
    ids.map((id, index) => ({
      id,
      wordingId: wordingIds[index],
      position: positions[index],
      photoWanted: photosWanted[index],
      ...shared,
    })),
  ),
);

/** `wordings` are a template's items. */
async function appendItems({ db, now }, roomId, wordings, firstPosition) {
  if (wordings.length === 0) return;
  const columns = {
    ids: wordings.map(() => newId()),
    wordingIds: wordings.map(({ id }) => id),
    positions: wordings.map((_, index) => firstPosition + index),
    photosWanted: wordings.map(({ photoWanted }) => Number(photoWanted)),
  };
  await insertItems({ db }, { ...columns, roomId, createdAt: now });
}

/** A new room starts with a copy of the default template, when there is one. */
export async function giveDefaultChecklist(call, roomId) {
  const template = await call.db
    .selectFrom('checklistTemplates')
    .select(['wordingIds', 'photoWantedIds'])
    .where('isDefault', '=', 1)
    .executeTakeFirst();
  if (template) await appendItems(call, roomId, slotsOf(template), 0);
  await recount(call, [roomId]);
}

/** A map from each room's id to its items. */
async function itemsByRoom({ db }, roomIds) {
  const rows = await db
    .selectFrom('rooms')
    .leftJoin('checklistItems as items', (join) =>
      join.onRef('items.roomId', '=', 'rooms.id').on('items.retiredAt', 'is', null),
    )
    .select(['rooms.id as roomId', 'items.id', 'wordingId', 'position', 'photoWanted', 'changedAt'])
    .where('rooms.id', 'in', roomIds)
    .execute();
  const rooms = new Map(rows.map(({ roomId }) => [roomId, []]));
  found(rooms.size === new Set(roomIds).size);
  for (const row of rows) if (row.wordingId) rooms.get(row.roomId).push(row);
  return rooms;
}

async function togglePhotoWanted({ db }, itemIds) {
  if (itemIds.length === 0) return;
  await db
    .updateTable('checklistItems')
    .set('photoWanted', sql`1 - "photoWanted"`)
    .where('id', 'in', itemIds)
    .execute();
}

/** Items are never changed, since stays that have begun read them. So a new one takes the old one's place and photo. */
async function renameItem(call, item, wording) {
  const { db, now } = call;
  const renamed = {
    ...item,
    id: newId(),
    wordingId: wording.id,
    photoWanted: Number(wording.photoWanted),
    createdAt: now,
  };
  await updateRow(db, 'checklistItems', item.id, { retiredAt: now });
  await db.insertInto('checklistItems').values(renamed).execute();
  await passPhotoOn(call, item.id, renamed.id);
}

/** A Map from those of the `wordings` that are new names to the item that each renames. */
function renamingsAmong(wordings, items, inUse) {
  const renamings = new Map();
  for (const item of items) {
    const isItsName = (name) => namesOf(inUse.get(item.wordingId)).includes(nameOf(name));
    const wording = wordings.find(({ formerNames }) => formerNames?.some(isItsName));
    if (wording) renamings.set(wording, item);
  }
  return renamings;
}

/**
 * Adds to each room the template's items that it lacks, and gives those that it has the template's "photo wanted".
 * A renamed item replaces the old one, and nothing else is removed. Returns the number of rooms that changed.
 */
export async function applyTemplate(call, { id, roomIds }) {
  const offered = (await loadTemplate(call, id)).items;
  await lockRows(call.db, 'rooms', roomIds);
  const rooms = await itemsByRoom(call, roomIds);
  const inUse = await loadWordings(call, [
    ...new Set([...rooms.values()].flat().map((item) => item.wordingId)),
  ]);
  const matches = new Map(
    [...inUse].map(([wordingId, inRoom]) => [
      wordingId,
      offered.filter((wording) => isSameItem(inRoom, wording)),
    ]),
  );

  let changedCount = 0;
  for (const [roomId, items] of rooms) {
    const known = new Set(items.flatMap((item) => matches.get(item.wordingId)));
    const lacking = offered.filter((wording) => !known.has(wording));
    const others = items.filter((item) => matches.get(item.wordingId).length === 0);
    const renamings = renamingsAmong(lacking, others, inUse);
    const added = lacking.filter((wording) => !renamings.has(wording));
    for (const [wording, item] of renamings) await renameItem(call, item, wording);
    if (items.length + added.length > LIMITS.checklistItems)
      throw new Refusal('checklist_full', { limit: LIMITS.checklistItems });
    await appendItems(call, roomId, added, Math.max(0, ...items.map(({ position }) => position)) + 1);

    const differing = items.filter(
      (item) => matches.get(item.wordingId)[0]?.photoWanted === !item.photoWanted,
    );
    await togglePhotoWanted(
      call,
      differing.map((item) => item.id),
    );
    if (lacking.length + differing.length > 0) changedCount++;
  }
  await recount(call, roomIds);
  announceChecklists(call, id);
  return changedCount;
}
