import { lockInstallation, newId, updateRow } from '../../database/rows.js';
import { found } from '../../errors.js';
import { announceChecklists } from './counts.js';
import { loadWordings, storeWordings } from './wordings.js';

const inUse = (db) => db.selectFrom('checklistTemplates').selectAll().where('removedAt', 'is', null);

async function withItems(call, templates) {
  const idsOf = (template) => JSON.parse(template.wordingIds);
  const wordings = await loadWordings(call, [...new Set(templates.flatMap(idsOf))]);
  return templates.map((template) => ({ ...template, items: idsOf(template).map((id) => wordings.get(id)) }));
}

export const listTemplates = async (call) => ({
  items: await withItems(call, await inUse(call.db).orderBy('id').execute()),
  next: null,
});

export async function loadTemplate(call, id) {
  const template = found(await inUse(call.db).where('id', '=', id).executeTakeFirst());
  return (await withItems(call, [template]))[0];
}

/** Rooms hold copies, so no room changes with its template. */
export async function changeTemplate(call, { id, name, items, isDefault }) {
  await lockInstallation(call.db);
  await loadTemplate(call, id);
  if (isDefault) await call.db.updateTable('checklistTemplates').set('isDefault', 0).execute();
  const wordingIds = JSON.stringify([...new Set(await storeWordings(call, items))]);
  await updateRow(call.db, 'checklistTemplates', id, { name, wordingIds, isDefault: Number(isDefault) });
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
