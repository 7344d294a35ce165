import { sql } from 'kysely';
import { z } from 'zod';
import { invalidField } from '../errors.js';
import { prepared, preparedWithoutPlan } from './prepared.js';

// eslint-disable-next-line no-control-regex
const cursorValues = z.array(z.string().regex(/^[^\u0000]*$/));

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** `lengthOf(values)` says how many values such a cursor must have. */
function decodeCursor(cursor, lengthOf) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    return cursorValues.length(lengthOf(values)).parse(values);
  } catch {
    throw invalidField('after', 'invalid');
  }
}

const fieldCount = (order) => Object.keys(order).length;
const startOf = (after, order) => (after ? decodeCursor(after, () => fieldCount(order)) : undefined);

function rowsBeyond(query, start, limit, order, direction) {
  const columns = Object.values(order);
  if (start) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    // The bound on the first column lets an index skip the earlier pages when the columns span tables.
    query = query.where(columns[0], direction === 'asc' ? '>=' : '<=', start[0]);
    query = query.where(sql`(${sql.join(columns.map(sql.ref))}) ${beyond} (${sql.join(start)})`);
  }
  for (const column of columns) query = query.orderBy(column, direction);
  // With a bound limit, SQLite would plan the query anew each time.
  return query.limit(sql.lit(limit + 1));
}

/** `rows` are in order, and more than `limit` if the list goes on. */
export function asPage(rows, limit, order) {
  const items = rows.slice(0, limit);
  const next =
    rows.length > limit ? encodeCursor(Object.keys(order).map((field) => items.at(-1)[field])) : null;
  return { items, next };
}

/**
 * One page of `query` as `{ items, next }`. `order` maps each selected field to its column, for instance
 * `{ at: 'notices.at', id: 'notices.id' }`. They are text, never null, and unique together.
 */
export async function pageOf(query, { limit, after }, order, direction = 'asc') {
  const rows = await rowsBeyond(query, startOf(after, order), limit, order, direction).execute();
  return asPage(rows, limit, order);
}

/** `pageOf` as a `prepared` query, for a busy list. `orderOf(filters)` gives its `[order, direction]`. */
export function preparedPages(queryOf, orderOf) {
  const build = (call, { start, ...time }, { filters, limit }) =>
    rowsBeyond(queryOf({ ...call, ...time }, filters), start, limit, ...orderOf(filters));
  const [readTop, readNarrowed] = [prepared(build), preparedWithoutPlan(build)];
  return async (call, { limit, after, ...filters }) => {
    const [order] = orderOf(filters);
    const { now, today } = call;
    const read = after || Object.values(filters).some(Boolean) ? readNarrowed : readTop;
    const { rows } = await read(call, { start: startOf(after, order), now, today }, { filters, limit });
    return asPage(rows, limit, order);
  };
}

/**
 * One page of several queries as one list, each after the one before, so that a page need not rank them all.
 * Their rows have an `id`. A cursor names its query by number.
 */
export async function chainedPageOf(sources, { limit, after }, direction = 'asc') {
  const [first, ...start] = after
    ? decodeCursor(after, ([source]) => 1 + fieldCount(sources[source].order))
    : ['0'];
  const found = new Map();
  for (const [source, { query, order }] of Object.entries(sources)) {
    if (source < first || found.size > limit) continue;
    const beyond = rowsBeyond(query, after && source === first ? start : undefined, limit, order, direction);
    // A row may have moved on between two of the queries.
    for (const row of await beyond.execute()) if (!found.has(row.id)) found.set(row.id, { ...row, source });
  }
  const rows = [...found.values()];
  const source = rows[limit - 1]?.source;
  return asPage(rows, limit, { source, ...sources[source]?.order });
}

/** One page of several queries as one list, newest first. Their `order`s name the same fields. */
export async function mergedPageOf(sources, page) {
  const pages = await Promise.all(sources.map(({ query, order }) => pageOf(query, page, order, 'desc')));
  const positionOf = (row) => Object.keys(sources[0].order).map((field) => row[field]);
  const rows = pages
    .flatMap(({ items }) => items)
    .sort((one, other) => (positionOf(one).join() < positionOf(other).join() ? 1 : -1));

  const items = rows.slice(0, page.limit);
  const hasMore = rows.length > page.limit || pages.some(({ next }) => next);
  return { items, next: hasMore ? encodeCursor(positionOf(items.at(-1))) : null };
}

const comparing = (fields) => (one, other) => {
  for (const field of fields) if (one[field] !== other[field]) return one[field] < other[field] ? -1 : 1;
  return 0;
};

/** `pageOf` for rows that were worked out in memory, in the order of their text `fields`. */
export function pageOfRows(rows, { limit, after }, fields) {
  const asRow = (values) => Object.fromEntries(fields.map((field, index) => [field, values[index]]));
  const order = asRow(fields);
  const start = after && asRow(startOf(after, order));
  const compare = comparing(fields);
  const rest = rows.filter((row) => !start || compare(row, start) > 0);
  return asPage(rest.sort(compare), limit, order);
}
