// On SQLite, a trigram index finds the cases, rooms and users whose `searchText` holds a word. Indexing a row
// as it is written would slow the write, so a duty does it in batches, and a search reads the newer rows itself.
// This rests on rows of these tables never being deleted: their `rowid`s only grow.
import { sql } from 'kysely';
import { contains, isSqlite } from './rows.js';

const TABLES = ['cases', 'rooms', 'users'];
const SHORTEST_WORD = 3;
const BATCH_ROWS = 500;

const indexOf = (table) => sql.table(`wordIndex_${table}`);
const lastIndexed = (table) =>
  sql`(select "lastRowid" from "wordIndexProgress" where source = ${sql.lit(table)})`;

export const isIndexed = (db, word) => isSqlite(db) && [...word].length >= SHORTEST_WORD;

// In quotes, FTS5 takes its own operators as text.
const asPhrase = (word) => `"${word.replaceAll('"', '""')}"`;

/** A query for the `rowid`s of the rows that hold all the words, each of which `isIndexed`. */
export function rowidsWith(table, words) {
  const holdsEach = words.map((word) => contains('searchText', word));
  return sql`
    select rowid from ${indexOf(table)} where ${indexOf(table)} match ${words.map(asPhrase).join(' ')}
    union all
    select rowid from ${sql.table(table)} where rowid > ${lastIndexed(table)} and ${sql.join(holdsEach, sql` and `)}`;
}

/** A query for the ids of the rows that hold `word`, through the index where there is one. */
export function idsWith(db, table, word) {
  const named = `${table} as named`;
  if (!TABLES.includes(table) || !isIndexed(db, word))
    return db.selectFrom(named).select('named.id').where(contains('named.searchText', word));
  return db
    .selectFrom(sql`(${rowidsWith(table, [word])})`.as('found'))
    .crossJoin(named)
    .select('named.id')
    .whereRef('named.rowid', '=', 'found.rowid');
}

async function indexBatch(db, table) {
  const batch = sql`from (
    select rowid, "searchText" from ${sql.table(table)} where rowid > ${lastIndexed(table)}
    order by rowid limit ${sql.lit(BATCH_ROWS)}
  )`;
  await sql`insert into ${indexOf(table)} (rowid, text) select * ${batch}`.execute(db);
  await db
    .updateTable('wordIndexProgress')
    .set({ lastRowid: sql`coalesce((select max(rowid) ${batch}), "lastRowid")` })
    .where('source', '=', table)
    .execute();
}

/** Each batch is a write of its own, so that requests are served between them. */
export async function indexNewRows({ db, transact }) {
  if (!isSqlite(db)) return;
  for (const table of TABLES) {
    const newRow = db.selectFrom(table).select('rowid').where('rowid', '>', lastIndexed(table)).limit(1);
    while (await newRow.executeTakeFirst()) await transact((writing) => indexBatch(writing, table));
  }
}
