import { naturalSortKey } from '@tenant-housing/common/text/fold';
import { pageOf } from '../../database/paging.js';
import { newId } from '../../database/rows.js';
import { found } from '../../errors.js';

export async function createCompany({ db, now }, { name }) {
  const id = newId();
  await db
    .insertInto('companies')
    .values({ id, name, sortKey: naturalSortKey(name), createdAt: now })
    .execute();
  return id;
}

export const loadCompany = async ({ db }, id) =>
  found(await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst());

export const listCompanies = ({ db }, page) =>
  pageOf(db.selectFrom('companies').selectAll().where('archivedAt', 'is', null), page, {
    sortKey: 'sortKey',
    id: 'id',
  });
