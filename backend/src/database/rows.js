import { sql, SqliteAdapter } from 'kysely';

// Version 7 ids sort by age, which keeps indexes compact and events in order.
export { v7 as newId } from 'uuid';

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/**
 * Holds the rows until the transaction ends, so that a check and the write that rests on it are one step.
 * SQLite has a single writer; on PostgreSQL this takes the row locks.
 */
export const lockRows = (db, table, ids) =>
  db.updateTable(table).set('createdAt', sql.ref('createdAt')).where('id', 'in', ids).execute();

/** For a check about rows that are not there yet, and so have no lock. Those who take this one go one at a time. */
export const lockInstallation = (db) =>
  db.updateTable('installation').set('value', sql.ref('value')).where('key', '=', 'mode').execute();

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).execute();

/** How many rows `query` gives. */
export async function countRows(db, query) {
  const counted = db.selectFrom(query.as('counted')).select((eb) => eb.fn.countAll().as('count'));
  return (await counted.executeTakeFirst()).count;
}

/** `in`, for a list of texts that is bound as JSON, so that one prepared query serves lists of every length. */
export const isAmong = (db, column, json) =>
  isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${json}))`
    : sql`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`;

/** Aggregates a column into the text of a JSON array. */
export const jsonListOf = (db, column) =>
  isSqlite(db)
    ? sql`json_group_array(${sql.ref(column)})`
    : sql`coalesce(json_agg(${sql.ref(column)})::text, '[]')`;

/** A filter for rows whose folded `column` holds `foldedText`, wildcards taken literally. */
export const contains = (column, foldedText) =>
  sql`${sql.ref(column)} like ${`%${foldedText.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
