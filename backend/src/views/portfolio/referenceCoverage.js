import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { chainedPageOf } from '../../database/paging.js';
import { contains, unindexed } from '../../database/rows.js';
import { rowidsWhere, shortlistedIfFew } from '../../database/shortlists.js';
import { roomsNamed } from './shortlists.js';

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

// Spelled as in the index `checklistCounts_needs`.
const lacksChecklist = sql`counts."itemCount" = 0`;
const lacksPhotos = sql`counts."missingCount" > 0`;
const needsRetakes = sql`counts."retakeCount" > 0`;

/** What a room may be in need of. */
export const NEEDS = {
  any: sql`(${lacksChecklist} or ${lacksPhotos} or ${needsRetakes})`,
  checklist: lacksChecklist,
  photos: lacksPhotos,
  retakes: needsRetakes,
};

const wordsOf = (q = '') => fold(q).split(' ').filter(Boolean);

function roomsMatching({ db }, { need, propertyId, q }, source = 'rooms') {
  let rooms = db
    .selectFrom('checklistCounts as counts')
    .innerJoin(source, 'rooms.id', 'counts.roomId')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .where('rooms.archivedAt', 'is', null)
    .where('properties.archivedAt', 'is', null);
  if (need) rooms = rooms.where(NEEDS[need]);
  if (propertyId) rooms = rooms.where('rooms.propertyId', '=', propertyId);
  for (const word of wordsOf(q)) {
    rooms = rooms.where((eb) =>
      eb.or([contains('rooms.searchText', word), contains('properties.searchText', word)]),
    );
  }
  return rooms;
}

const BY_PLACE = { propertyKey: 'properties.sortKey', sortKey: 'rooms.sortKey', id: 'rooms.id' };

// Tied to `counts`, so that it is worked out only for a room that has the need.
const nextArrival = (today) => sql`(
  select min(coming.start) from stays as coming
  where coming."roomId" = counts."roomId" and coming."closedAt" is null and coming."userId" is not null
    and coming."end" >= ${today} and coming.start >= ${today}
)`;

/** Rooms with the state of their checklists: next arrival first, then by place. */
export async function listCoverage(call, input) {
  const { db, today } = call;
  const inNeed = db.selectFrom('checklistCounts as counts').select('roomId as id');
  const shortlists = [
    ...wordsOf(input.q).map((word) => roomsNamed(db, word)),
    ...(input.need ? [rowidsWhere('rooms', 'id', inNeed.where(NEEDS[input.need]))] : []),
  ];
  const rooms = roomsMatching(call, input, await shortlistedIfFew(db, 'rooms', shortlists))
    .select(['rooms.id', 'rooms.label', 'rooms.sortKey', 'itemCount', 'missingCount', 'retakeCount'])
    .select(['properties.name as propertyName', 'properties.sortKey as propertyKey']);

  const awaited = rooms
    .innerJoin('stays', 'stays.roomId', 'counts.roomId')
    .select('stays.start as nextArrival')
    .where('stays.closedAt', 'is', null)
    .where('stays.start', '>=', today)
    .where(unindexed(() => sql`stays.start = ${nextArrival(today)}`));
  const others = rooms.select(sql`null`.as('nextArrival')).where(nextArrival(today), 'is', null);

  return chainedPageOf(
    [
      { query: awaited, order: { nextArrival: 'stays.start', ...BY_PLACE } },
      { query: others, order: BY_PLACE },
    ],
    input,
  );
}

export const listCoverageIds = async (call, input) => ({
  ids: (await roomsMatching(call, input).select('rooms.id').execute()).map(({ id }) => id),
});

/** What the list's filters offer: how many rooms have each need, and the properties. */
export async function coverageFilters(call, { propertyId, q }) {
  const countOf = ([need, filter]) => sql`cast(count(*) filter (where ${filter}) as integer)`.as(need);
  return {
    counts: await roomsMatching(call, { need: 'any', propertyId, q })
      .select(Object.entries(NEEDS).map(countOf))
      .executeTakeFirst(),
    properties: await call.db
      .selectFrom('properties')
      .select(['id', 'name'])
      .where('archivedAt', 'is', null)
      .orderBy('sortKey')
      .execute(),
  };
}
