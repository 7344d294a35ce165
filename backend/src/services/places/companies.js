import { naturalSortKey } from '@tenant-housing/common/text/fold';
import { pageOf } from '../../database/paging.js';
import { contains, lockRows, newId, updateRow } from '../../database/rows.js';
import { searchWords } from '../../database/search.js';
import { found, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { archiveChange, isArchived } from './archiving.js';

const announceCompany = (call, id) =>
  publish(call, 'status:changed', { staff: true, companyId: id }, { kind: 'company', id });

export async function createCompany(call, { name }) {
  const { db, now } = call;
  const id = newId();
  await db
    .insertInto('companies')
    .values({ id, name, sortKey: naturalSortKey(name), createdAt: now })
    .execute();
  announceCompany(call, id);
  return id;
}

export const loadCompany = async ({ db }, id) =>
  found(await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst());

export const listCompanies = ({ db }, { q, archived, ...page }) =>
  pageOf(
    db
      .selectFrom('companies')
      .selectAll()
      .where(isArchived('companies', archived))
      .where((eb) => eb.and(searchWords(q).map((word) => contains('sortKey', naturalSortKey(word))))),
    page,
    { sortKey: 'sortKey', id: 'id' },
  );

const hasRoomsInUse = ({ db }, id) =>
  db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select('rooms.id')
    .where('contractCompanyId', '=', id)
    .where('rooms.archivedAt', 'is', null)
    .where('properties.archivedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();

export async function changeCompany(call, { id, ...changes }) {
  await lockRows(call.db, 'companies', [id]);
  const company = await loadCompany(call, id);
  const { name = company.name, archived } = changes;
  refuseStaleEdit(company, changes);
  if (archived && (await hasRoomsInUse(call, id))) throw new Refusal('company_has_rooms');
  await updateRow(call.db, 'companies', id, {
    name,
    sortKey: naturalSortKey(name),
    ...archiveChange(call, archived),
  });
  announceCompany(call, id);
  return id;
}
