import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { LANGUAGES, LIMITS } from '@tenant-housing/common/rules/limits';
import { fold } from '@tenant-housing/common/text/fold';
import { prepared } from '../../database/prepared.js';
import { lockRows, newId } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { announceChecklists, recount } from './counts.js';
import { loadTemplate } from './templates.js';
import { loadWordings } from './wordings.js';

const nameOf = ({ area, label }) => fold(`${area}\n${label}`);
// Two wordings are the same item when they read the same in any language.
const namesOf = (wording) => LANGUAGES.map((language) => nameOf(inLanguage(wording, language)));

const insertItems = prepared(({ db }, { ids, wordingIds, positions, ...shared }) =>
  db
    .insertInto('checklistItems')
    .values(
      ids.map((id, index) => ({ id, wordingId: wordingIds[index], position: positions[index], ...shared })),
    ),
);

async function appendItems({ db, now }, roomId, wordingIds, firstPosition) {
  if (wordingIds.length === 0) return;
  const ids = wordingIds.map(() => newId());
  const positions = wordingIds.map((_, index) => firstPosition + index);
  await insertItems({ db }, { ids, wordingIds, positions, roomId, createdAt: now });
}

/** A new room starts with a copy of the default template, when there is one. */
export async function giveDefaultChecklist(call, roomId) {
  const template = await call.db
    .selectFrom('checklistTemplates')
    .select('wordingIds')
    .where('isDefault', '=', 1)
    .executeTakeFirst();
  if (template) await appendItems(call, roomId, JSON.parse(template.wordingIds), 0);
  await recount(call, [roomId]);
}

/** A map from each room's id to its items. */
async function itemsByRoom({ db }, roomIds) {
  const rows = await db
    .selectFrom('rooms')
    .leftJoin('checklistItems as items', (join) =>
      join.onRef('items.roomId', '=', 'rooms.id').on('items.retiredAt', 'is', null),
    )
    .select(['rooms.id as roomId', 'wordingId', 'position'])
    .where('rooms.id', 'in', roomIds)
    .execute();
  const rooms = new Map(rows.map(({ roomId }) => [roomId, []]));
  found(rooms.size === new Set(roomIds).size);
  for (const row of rows) if (row.wordingId) rooms.get(row.roomId).push(row);
  return rooms;
}

/** Adds to each room the template's items that it lacks. What it has stays, photos and all. */
export async function applyTemplate(call, { id, roomIds }) {
  const offered = (await loadTemplate(call, id)).items;
  await lockRows(call.db, 'rooms', roomIds);
  const rooms = await itemsByRoom(call, roomIds);
  const inUse = await loadWordings(call, [
    ...new Set([...rooms.values()].flat().map((item) => item.wordingId)),
  ]);
  const names = new Map([...offered, ...inUse.values()].map((wording) => [wording.id, namesOf(wording)]));

  for (const [roomId, items] of rooms) {
    const known = new Set(items.flatMap((item) => names.get(item.wordingId)));
    const lacking = offered
      .map((wording) => wording.id)
      .filter((wordingId) => !names.get(wordingId).some((name) => known.has(name)));
    if (items.length + lacking.length > LIMITS.checklistItems)
      throw new Refusal('checklist_full', { limit: LIMITS.checklistItems });
    await appendItems(call, roomId, lacking, Math.max(0, ...items.map(({ position }) => position)) + 1);
  }
  await recount(call, roomIds);
  announceChecklists(call, id);
  return id;
}
