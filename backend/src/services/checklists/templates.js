import { lockInstallation, newId, updateRow } from '../../database/rows.js';
import { found } from '../../errors.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { announceChecklists } from './counts.js';
import { loadWordings, storeWordings } from './wordings.js';

const inUse = (db) => db.selectFrom('checklistTemplates').selectAll().where('removedAt', 'is', null);

/** A stored template's items, each as its wording's `id` and `photoWanted`. */
export function slotsOf({ wordingIds, photoWantedIds }) {
  const wanted = JSON.parse(photoWantedIds);
  return JSON.parse(wordingIds).map((id) => ({ id, photoWanted: wanted.includes(id) }));
}

async function withItems(call, templates) {
  const wordings = await loadWordings(call, [...new Set(templates.flatMap(slotsOf).map(({ id }) => id))]);
  return templates.map((template) => {
    const formerNames = JSON.parse(template.formerNames);
    const itemOf = (slot) => ({ ...wordings.get(slot.id), ...slot, formerNames: formerNames[slot.id] });
    return { ...template, items: slotsOf(template).map(itemOf) };
  });
}

export const listTemplates = async (call) => ({
  items: await withItems(call, await inUse(call.db).orderBy('id').execute()),
  next: null,
});

export async function loadTemplate(call, id) {
  const template = found(await inUse(call.db).where('id', '=', id).executeTakeFirst());
  return (await withItems(call, [template]))[0];
}

async function itemColumns(call, items) {
  const ids = await storeWordings(call, items);
  return {
    wordingIds: JSON.stringify([...new Set(ids)]),
    photoWantedIds: JSON.stringify(ids.filter((_, index) => items[index].photoWanted)),
    formerNames: JSON.stringify(Object.fromEntries(ids.map((id, index) => [id, items[index].formerNames]))),
  };
}

/** Rooms hold copies, so no room changes with its template. */
export async function changeTemplate(call, { id, ...changes }) {
  await lockInstallation(call.db);
  const stored = await loadTemplate(call, id);
  refuseStaleEdit({ ...stored, items: stored.items.map(({ id: wordingId, ...item }) => item) }, changes);

  const { name = stored.name, isDefault = stored.isDefault, items } = changes;
  if (isDefault) await call.db.updateTable('checklistTemplates').set('isDefault', 0).execute();
  const columns = { name, isDefault: Number(isDefault), ...(items && (await itemColumns(call, items))) };
  await updateRow(call.db, 'checklistTemplates', id, columns);
  announceChecklists(call, id);
  return id;
}

export async function createTemplate(call, template) {
  const id = newId();
  await call.db
    .insertInto('checklistTemplates')
    .values({ id, name: template.name, wordingIds: '[]', createdAt: call.now })
    .execute();
  return changeTemplate(call, { ...template, id });
}

export async function removeTemplate(call, { id }) {
  await loadTemplate(call, id);
  await updateRow(call.db, 'checklistTemplates', id, { removedAt: call.now, isDefault: 0 });
  announceChecklists(call, id);
  return id;
}
