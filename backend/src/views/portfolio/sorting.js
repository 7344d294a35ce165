import { sql } from 'kysely';

const BY_NAME = { nameKey: sql.ref('users.searchText') };

const SORT_KEYS = {
  name: BY_NAME,
  room: {
    propertyKey: sql.ref('properties.sortKey'),
    propertyIdKey: sql.ref('properties.id'),
    roomKey: sql.ref('rooms.sortKey'),
  },
  start: { startKey: sql.ref('stays.start'), ...BY_NAME },
  end: { endKey: sql.ref('stays.end'), ...BY_NAME },
  project: { projectKey: sql.ref('stays.projectKey'), ...BY_NAME },
};

function sourceOf(db, rows, sort) {
  const keys = Object.entries(SORT_KEYS[sort]);
  return {
    query: db.selectFrom(rows.select(keys.map(([name, key]) => key.as(name))).as('listed')).selectAll(),
    order: Object.fromEntries([...keys.map(([name]) => name), 'id'].map((name) => [name, `listed.${name}`])),
  };
}

/**
 * The sources for `chainedPageOf`, from a query that selects an `id` and joins the tables that the sort needs.
 * Stays without a project come last.
 */
export function sortedBy(db, rows, sort) {
  // Bounds on the first key let SQLite read the stays from an index in that order.
  if (sort === 'start')
    return [
      sourceOf(
        db,
        rows.where((eb) => eb.between('stays.start', '0000-01-01', '9999-12-31')),
        sort,
      ),
    ];
  if (sort !== 'project') return [sourceOf(db, rows, sort)];
  return [
    sourceOf(db, rows.where('stays.projectKey', '>', ''), sort),
    sourceOf(db, rows.where('stays.projectKey', 'is', null), 'name'),
  ];
}
