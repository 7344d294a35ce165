// On SQLite, a trigram index finds the cases, rooms, users and comments whose `searchText` holds a word. Indexing a row
// as it is written would slow the write, so a duty does it in batches, and a search reads the newer rows itself.
// This rests on rows of these tables never being deleted: their `rowid`s only grow.
import { sql } from 'kysely';
import { contains, countRows, isSqlite } from './rows.js';

export const INDEXED_TABLES = ['cases', 'rooms', 'users', 'statusEvents'];
const BATCH_ROWS = 500;
const LAST_CHARACTER = '\u{10ffff}';

const indexOf = (table) => sql.table(`wordIndex_${table}`);
const lastIndexed = (table) =>
  sql`(select "lastRowid" from "wordIndexProgress" where source = ${sql.lit(table)})`;

export const fillsTrigram = (word) => [...word].length >= 3;

// In quotes, FTS5 takes its own operators as text.
const asPhrase = (word) => `"${word.replaceAll('"', '""')}"`;

const matching = (table, words) =>
  sql`select rowid from ${indexOf(table)} where ${indexOf(table)} match ${words.map(asPhrase).join(' ')}`;

const startingTrigrams = (table, word) => sql`
  select doc as rowid from ${sql.table(`wordIndex_${table}_trigrams`)}
  where term between ${word} and ${word + LAST_CHARACTER.repeat(2)}`;

/** A query for the `rowid`s of the rows that hold all the words. One that fills no trigram must come alone. */
export function rowidsWith(table, words) {
  const holdsEach = words.map((word) => contains('searchText', word));
  const read = sql`select rowid from ${sql.table(table)} where ${sql.join(holdsEach, sql` and `)}`;
  if (!INDEXED_TABLES.includes(table)) return read;
  return sql`
    ${words.every(fillsTrigram) ? matching(table, words) : startingTrigrams(table, words[0])}
    union all ${read} and rowid > ${lastIndexed(table)}`;
}

async function indexBatch(db, table) {
  const batch = sql`from (
    select rowid, "searchText" from ${sql.table(table)} where rowid > ${lastIndexed(table)}
    order by rowid limit ${sql.lit(BATCH_ROWS)}
  )`;
  // With two spaces after it, each of a text's characters starts a trigram.
  const texts = sql`select rowid, "searchText" || '  ' ${batch}`;
  await sql`insert into ${indexOf(table)} (rowid, text) ${texts}`.execute(db);
  await db
    .updateTable('wordIndexProgress')
    .set({ lastRowid: sql`coalesce((select max(rowid) ${batch}), "lastRowid")` })
    .where('source', '=', table)
    .execute();
}

/** Each batch is a write of its own, so that requests are served between them. Rows that come meanwhile can wait. */
export async function indexNewRows({ db, transact }) {
  if (!isSqlite(db)) return;
  for (const table of INDEXED_TABLES) {
    const newRows = db.selectFrom(table).select('rowid').where('rowid', '>', lastIndexed(table));
    for (let left = await countRows(db, newRows); left > 0; left -= BATCH_ROWS)
      await transact((writing) => indexBatch(writing, table));
  }
}
