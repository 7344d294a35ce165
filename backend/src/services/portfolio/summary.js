import { sql } from 'kysely';
import { isFree, ROOM_STATES, roomsInScope } from './filters.js';

const COUNTS = ['rooms', 'occupied', 'vacant', 'arriving', 'leaving', 'free'];

const countOf = (condition) => sql`count(*) filter (where ${condition})`;

/** The tiles' counts, in all and for each property. `free` counts the rooms that are free in the asked period. */
export async function summarize(call, filters) {
  const hasPeriod = filters.freeFrom || filters.freeTo;
  const counts = roomsInScope(call, filters)
    .select((eb) => [
      'rooms.propertyId',
      eb.fn.countAll().as('rooms'),
      ...['occupied', 'arriving', 'leaving'].map((state) => countOf(ROOM_STATES[state](eb, call)).as(state)),
      (hasPeriod ? countOf(isFree(eb, call, filters)) : eb.lit(0)).as('free'),
    ])
    .groupBy('rooms.propertyId');
  const rows = await call.db
    .selectFrom(counts.as('counts'))
    .innerJoin('properties', 'properties.id', 'counts.propertyId')
    .selectAll('counts')
    .select(['id', 'name', 'city', 'address', 'photoKey'])
    .where('archivedAt', 'is', null)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();

  const properties = rows.map((row) => ({ ...row, vacant: row.rooms - row.occupied }));
  const total = (count) => properties.reduce((sum, property) => sum + property[count], 0);
  return { ...Object.fromEntries(COUNTS.map((count) => [count, total(count)])), properties };
}
