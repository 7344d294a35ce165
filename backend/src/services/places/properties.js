import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { pageOf } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { contains, lockRows, newId, updateRow } from '../../database/rows.js';
import { found } from '../../errors.js';
import { visibleProperties } from '../../policies/places.js';
import { archiveChange, isArchived, refuseStaysAhead } from './archiving.js';

const naming = ({ name, city }) => ({
  name,
  city,
  sortKey: naturalSortKey(name),
  searchText: fold(`${name} ${city}`),
});

const propertiesOf = ({ db, user }) => db.selectFrom('properties').selectAll().where(visibleProperties(user));

export async function createProperty({ db, now }, input) {
  const id = newId();
  await db
    .insertInto('properties')
    .values({ id, ...naming(input), createdAt: now })
    .execute();
  return id;
}

const findProperty = prepared((call, { id }) => propertiesOf(call).where('id', '=', id));

export const loadProperty = async (call, id) => found((await findProperty(call, { id })).rows[0]);

export const listProperties = (call, { q, archived, ...page }) =>
  pageOf(
    propertiesOf(call)
      .where(isArchived('properties', archived))
      .$if(Boolean(q), (all) => all.where(contains('searchText', fold(q)))),
    page,
    { sortKey: 'sortKey', id: 'id' },
  );

export async function changeProperty(call, { id, archived, ...changes }) {
  await lockRows(call.db, 'properties', [id]);
  const property = await loadProperty(call, id);
  if (archived) {
    const rooms = call.db.selectFrom('rooms').select('id').where('propertyId', '=', id);
    await lockRows(call.db, 'rooms', rooms);
    await refuseStaysAhead(call, rooms);
  }
  await updateRow(call.db, 'properties', id, {
    ...naming({ ...property, ...changes }),
    ...archiveChange(call, archived),
  });
  return id;
}
