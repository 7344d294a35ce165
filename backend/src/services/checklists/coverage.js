import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { contains } from '../../database/rows.js';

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

const counted = (column) => sql`coalesce(${sql.ref(`counts.${column}`)}, 0)`;
const lacksChecklist = sql`${counted('itemCount')} = 0`;
const lacksPhotos = sql`counts."missingCount" > 0`;
const needsRetakes = sql`counts."retakeCount" > 0`;

/** What a room may be in need of. */
export const NEEDS = {
  any: sql`(${lacksChecklist} or ${lacksPhotos} or ${needsRetakes})`,
  checklist: lacksChecklist,
  photos: lacksPhotos,
  retakes: needsRetakes,
};

function roomsMatching({ db }, { need, propertyId, q = '' }) {
  let rooms = db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('checklistCounts as counts', 'counts.roomId', 'rooms.id')
    .where('rooms.archivedAt', 'is', null)
    .where('properties.archivedAt', 'is', null);
  if (need) rooms = rooms.where(NEEDS[need]);
  if (propertyId) rooms = rooms.where('rooms.propertyId', '=', propertyId);
  for (const word of fold(q).split(' ').filter(Boolean)) {
    rooms = rooms.where((eb) =>
      eb.or([contains('rooms.searchText', word), contains('properties.searchText', word)]),
    );
  }
  return rooms;
}

/** Rooms with the state of their checklists: next arrival first, then by place. */
export function listCoverage(call, input) {
  const arrivals = call.db
    .selectFrom('stays')
    .select((eb) => ['roomId', eb.fn.min('start').as('start')])
    .where('closedAt', 'is', null)
    .where('end', '>=', call.today)
    .where('start', '>=', call.today)
    .where('userId', 'is not', null)
    .groupBy('roomId');

  const rooms = roomsMatching(call, input)
    .leftJoin(arrivals.as('arrivals'), 'arrivals.roomId', 'rooms.id')
    .select(['rooms.id', 'rooms.label', 'rooms.sortKey', 'arrivals.start as nextArrival'])
    .select(['properties.name as propertyName', 'properties.sortKey as propertyKey'])
    // Sorts after every date.
    .select(sql`coalesce(arrivals.start, 'none')`.as('due'))
    .select(['itemCount', 'missingCount', 'retakeCount'].map((column) => counted(column).as(column)));

  const order = { due: 'due', propertyKey: 'propertyKey', sortKey: 'sortKey', id: 'id' };
  return pageOf(call.db.selectFrom(rooms.as('coverage')).selectAll(), input, order);
}

export const listCoverageIds = async (call, input) => ({
  ids: (await roomsMatching(call, input).select('rooms.id').execute()).map(({ id }) => id),
});

/** What the list's filters offer: how many rooms have each need, and the properties. */
export async function coverageFilters(call, { propertyId, q }) {
  const countOf = ([need, filter]) => sql`cast(count(*) filter (where ${filter}) as integer)`.as(need);
  return {
    counts: await roomsMatching(call, { propertyId, q })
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
