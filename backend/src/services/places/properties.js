import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { newId } from '../../database/rows.js';
import { found } from '../../errors.js';
import { visibleProperties } from '../../policies/places.js';

export async function createProperty({ db, now }, { name, city }) {
  const id = newId();
  await db
    .insertInto('properties')
    .values({
      id,
      name,
      city,
      sortKey: naturalSortKey(name),
      searchText: fold(`${name} ${city}`),
      createdAt: now,
    })
    .execute();
  return id;
}

export const loadProperty = async ({ db, user }, id) =>
  found(
    await db
      .selectFrom('properties')
      .selectAll()
      .where('id', '=', id)
      .where(visibleProperties(user))
      .executeTakeFirst(),
  );
