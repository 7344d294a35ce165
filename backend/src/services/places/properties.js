import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { pageOf } from '../../database/paging.js';
import { lockRows, newId, updateRow } from '../../database/rows.js';
import { holdsWords } from '../../database/search.js';
import { found } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { visibleProperties } from '../../policies/places.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { runningStays } from '../stays/running.js';
import { archiveChange, isArchived, refuseStaysAhead } from './archiving.js';
import { recordContracts } from './contracts.js';

const naming = ({ name, city }) => ({
  name,
  city,
  sortKey: naturalSortKey(name),
  searchText: fold(`${name} ${city}`),
});

const propertiesOf = ({ db, user }) => db.selectFrom('properties').selectAll().where(visibleProperties(user));

/** All who may have the property on a screen. */
export async function propertyAudiences(call, id) {
  const contracts = call.db
    .selectFrom('rooms')
    .select('contractCompanyId as companyId')
    .distinct()
    .where('propertyId', '=', id)
    .where('contractCompanyId', 'is not', null);
  const stays = await runningStays(call).where('rooms.propertyId', '=', id).execute();
  return [{ staff: true }, ...(await contracts.execute()), ...stays.map(({ userId }) => ({ userId }))];
}

export async function announceProperty(call, id) {
  for (const audience of await propertyAudiences(call, id))
    publish(call, 'status:changed', audience, { kind: 'property', id });
}

export async function createProperty(call, input) {
  const { db, now } = call;
  const id = newId();
  await db
    .insertInto('properties')
    .values({ id, ...naming(input), createdAt: now })
    .execute();
  await announceProperty(call, id);
  return id;
}

export const loadProperty = async (call, id) =>
  found(await propertiesOf(call).where('id', '=', id).executeTakeFirst());

export const listProperties = (call, { q, archived, ...page }) =>
  pageOf(
    propertiesOf(call)
      .where(isArchived('properties', archived))
      .where(holdsWords(q, ['searchText'])),
    page,
    { sortKey: 'sortKey', id: 'id' },
  );

export async function changeProperty(call, { id, archived, ...changes }) {
  await lockRows(call.db, 'properties', [id]);
  const property = await loadProperty(call, id);
  refuseStaleEdit(property, changes);
  const rooms = call.db.selectFrom('rooms').select('id').where('propertyId', '=', id);
  if (archived !== undefined) await lockRows(call.db, 'rooms', rooms);
  if (archived) await refuseStaysAhead(call, rooms);
  await updateRow(call.db, 'properties', id, {
    ...naming({ ...property, ...changes }),
    ...archiveChange(call, archived),
  });
  if (archived !== undefined) await recordContracts(call, 'rooms.propertyId', id);
  await announceProperty(call, id);
  return id;
}
