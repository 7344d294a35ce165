import { sql } from 'kysely';
import { chainedPageOf } from '../../database/paging.js';
import { searched } from '../../database/search.js';
import { NEEDS } from '../../database/subsets.js';
import { inPropertyName } from './filters.js';

/** A filter for a query on `rooms`: the room has a checklist, and a photo of each item that needs no retake. */
export const hasCompleteReferences = (eb) =>
  eb.exists(
    eb
      .selectFrom('checklistCounts as complete')
      .select('complete.roomId')
      .whereRef('complete.roomId', '=', 'rooms.id')
      .where('complete.itemCount', '>', 0)
      .where('complete.missingCount', '=', 0)
      .where('complete.retakeCount', '=', 0),
  );

const roomsMatching = async ({ db }, { need, propertyId, q }) =>
  db
    .selectFrom('checklistCounts as counts')
    .innerJoin(
      await searched(db, 'rooms', q, (word) => [inPropertyName(db, word)]),
      'rooms.id',
      'counts.roomId',
    )
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .where('rooms.archivedAt', 'is', null)
    .where('properties.archivedAt', 'is', null)
    .$if(Boolean(need), (all) => all.where(NEEDS[need]))
    .$if(Boolean(propertyId), (all) => all.where('rooms.propertyId', '=', propertyId));

const BY_PLACE = { propertyKey: 'properties.sortKey', sortKey: 'rooms.sortKey', id: 'rooms.id' };

// Tied to `counts`, so that it is worked out only for a room that has the need.
const nextArrival = (today) => sql`(
  select min(coming.start) from stays as coming
  where coming."roomId" = counts."roomId" and coming."closedAt" is null and coming."userId" is not null
    and coming."end" >= ${today} and coming.start >= ${today}
)`;

/** Rooms with the state of their checklists: next arrival first, then by place. */
export async function listCoverage(call, input) {
  const { today } = call;
  const rooms = (await roomsMatching(call, input))
    .select(['rooms.id', 'rooms.label', 'rooms.sortKey', 'itemCount', 'missingCount', 'retakeCount'])
    .select(['properties.name as propertyName', 'properties.sortKey as propertyKey']);

  const awaited = rooms
    .innerJoin('stays', 'stays.roomId', 'counts.roomId')
    .select('stays.start as nextArrival')
    .where('stays.closedAt', 'is', null)
    .where('stays.start', '>=', today)
    .where('stays.userId', 'is not', null)
    // With `=`, PostgreSQL would work it out for every room, to join on it.
    .where('stays.start', '<=', nextArrival(today));
  const others = rooms.select(sql`null`.as('nextArrival')).where(nextArrival(today), 'is', null);

  return chainedPageOf(
    [
      { query: awaited, order: { nextArrival: 'stays.start', ...BY_PLACE } },
      { query: others, order: BY_PLACE },
    ],
    input,
  );
}

export async function listCoverageIds(call, input) {
  const rooms = await roomsMatching(call, input);
  return { ids: (await rooms.select('rooms.id').execute()).map(({ id }) => id) };
}

/** What the list's filters offer: how many rooms have each need, and the properties. */
export async function coverageFilters(call, { propertyId, q }) {
  const countOf = ([need, filter]) => sql`cast(count(*) filter (where ${filter}) as integer)`.as(need);
  const inNeed = await roomsMatching(call, { need: 'any', propertyId, q });
  return {
    counts: await inNeed.select(Object.entries(NEEDS).map(countOf)).executeTakeFirst(),
    properties: await call.db
      .selectFrom('properties')
      .select(['id', 'name'])
      .where('archivedAt', 'is', null)
      .orderBy('sortKey')
      .execute(),
  };
}
