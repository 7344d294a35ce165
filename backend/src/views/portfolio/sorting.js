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
  // Stays without a project come last.
  project: { projectKey: sql`coalesce('0' || stays."projectKey", '1')`, ...BY_NAME },
};

/** The `{ query, order }` to page by, for a query that joins stays, users, rooms and properties and selects an `id`. */
export function sortedBy(db, rows, sort) {
  const keys = Object.entries(SORT_KEYS[sort]);
  return {
    query: db.selectFrom(rows.select(keys.map(([name, key]) => key.as(name))).as('listed')).selectAll(),
    order: Object.fromEntries([...keys.map(([name]) => name), 'id'].map((name) => [name, `listed.${name}`])),
  };
}
