import { sql } from 'kysely';
import { periodOf, roomsInScope, STAY_STATES, takes, takesToday } from './filters.js';

const COUNTS = ['rooms', 'occupied', 'vacant', 'arriving', 'leaving', 'free'];

const roomsWhere = (condition) => sql`count(distinct rooms.id) filter (where ${condition})`;

/** The tiles' counts, in all and for each property. `free` counts the rooms that are free in the asked period. */
export async function summarizePortfolio(call, filters) {
  const period = periodOf(call, filters);
  const earliest = period?.start < call.today ? period.start : call.today;
  // One join reads each room's stays once, for all the counts.
  const counts = roomsInScope(call, filters)
    .leftJoin('stays', (join) =>
      join
        .onRef('stays.roomId', '=', 'rooms.id')
        .on('stays.closedAt', 'is', null)
        .on('stays.end', '>=', earliest),
    )
    .select((eb) => [
      'rooms.propertyId',
      sql`count(distinct rooms.id)`.as('rooms'),
      ...Object.entries(STAY_STATES).map(([state, holds]) => roomsWhere(holds(eb, call, filters)).as(state)),
      roomsWhere(takesToday(eb, call)).as('takenToday'),
      ...(period ? [roomsWhere(takes(eb, period)).as('taken')] : []),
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

  const properties = rows.map((row) => ({
    ...row,
    vacant: row.rooms - row.takenToday,
    free: period ? row.rooms - row.taken : 0,
  }));
  const total = (count) => properties.reduce((sum, property) => sum + property[count], 0);
  return { ...Object.fromEntries(COUNTS.map((count) => [count, total(count)])), properties };
}
