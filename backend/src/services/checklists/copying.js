import { LIMITS } from '@tenant-housing/common/rules/limits';
import { fold } from '@tenant-housing/common/text/fold';
import { lockRows, newId } from '../../database/rows.js';
import { found } from '../../errors.js';
import { announceChecklists, recount } from './counts.js';
import { loadTemplate } from './templates.js';

const nameOf = ({ area, label }) => fold(`${area}\n${label}`);

async function appendItems({ db, now }, roomId, wordingIds, firstPosition) {
  if (wordingIds.length === 0) return;
  const rows = wordingIds.map((wordingId, index) => ({
    id: newId(),
    roomId,
    wordingId,
    position: firstPosition + index,
    createdAt: now,
  }));
  await db.insertInto('checklistItems').values(rows).execute();
}

/** A new room starts with a copy of the default template, when there is one. */
export async function giveDefaultChecklist(call, roomId) {
  const template = await call.db
    .selectFrom('checklistTemplates')
    .select('wordingIds')
    .where('isDefault', '=', 1)
    .executeTakeFirst();
  if (!template) return;
  await appendItems(call, roomId, JSON.parse(template.wordingIds), 0);
  await recount(call, [roomId]);
}

/** Adds to each room the template's items that it lacks. What it has stays, photos and all. */
export async function applyTemplate(call, { id, roomIds }) {
  const template = await loadTemplate(call, id);
  await lockRows(call.db, 'rooms', roomIds);
  const rows = await call.db
    .selectFrom('rooms')
    .leftJoin('checklistItems as items', (join) =>
      join.onRef('items.roomId', '=', 'rooms.id').on('items.retiredAt', 'is', null),
    )
    .leftJoin('checklistWordings as wordings', 'wordings.id', 'items.wordingId')
    .select(['rooms.id as roomId', 'area', 'wordings.label', 'position'])
    .where('rooms.id', 'in', roomIds)
    .execute();
  const rooms = new Map(rows.map(({ roomId }) => [roomId, []]));
  found(rooms.size === new Set(roomIds).size);
  for (const row of rows) if (row.label) rooms.get(row.roomId).push(row);

  const offered = template.items.map((wording) => ({ id: wording.id, name: nameOf(wording) }));
  for (const [roomId, items] of rooms) {
    const names = new Set(items.map(nameOf));
    const lacking = offered.filter(({ name }) => !names.has(name)).map((wording) => wording.id);
    const lastPosition = Math.max(0, ...items.map(({ position }) => position));
    await appendItems(call, roomId, lacking.slice(0, LIMITS.checklistItems - items.length), lastPosition + 1);
  }
  await recount(call, roomIds);
  announceChecklists(call, id);
  return id;
}
