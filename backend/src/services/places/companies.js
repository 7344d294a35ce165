import { naturalSortKey } from '@tenant-housing/common/text/fold';
import { pageOf } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { contains, lockRows, newId, updateRow } from '../../database/rows.js';
import { found, Refusal } from '../../errors.js';
import { archiveChange, isArchived } from './archiving.js';

export async function createCompany({ db, now }, { name }) {
  const id = newId();
  await db
    .insertInto('companies')
    .values({ id, name, sortKey: naturalSortKey(name), createdAt: now })
    .execute();
  return id;
}

const findCompany = prepared(({ db }, { id }) => db.selectFrom('companies').selectAll().where('id', '=', id));

export const loadCompany = async ({ db }, id) => found((await findCompany({ db }, { id })).rows[0]);

export const listCompanies = ({ db }, { q, archived, ...page }) =>
  pageOf(
    db
      .selectFrom('companies')
      .selectAll()
      .where(isArchived('companies', archived))
      .$if(Boolean(q), (all) => all.where(contains('sortKey', naturalSortKey(q)))),
    page,
    { sortKey: 'sortKey', id: 'id' },
  );

export async function changeCompany(call, { id, ...changes }) {
  await lockRows(call.db, 'companies', [id]);
  const company = await loadCompany(call, id);
  const { name = company.name, archived } = changes;
  const contracted = call.db.selectFrom('rooms').select('id').where('contractCompanyId', '=', id);
  if (archived && (await contracted.where('archivedAt', 'is', null).limit(1).executeTakeFirst())) {
    throw new Refusal('company_has_rooms');
  }
  await updateRow(call.db, 'companies', id, {
    name,
    sortKey: naturalSortKey(name),
    ...archiveChange(call, archived),
  });
  return id;
}
