// A row matches a search if each of its words is found in one of the places that the list names.
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { contains, isSqlite } from './rows.js';
import { fillsTrigram, rowidsWith } from './wordIndex.js';

const MOST_WORDS = 6;

const shortlisted = new WeakSet();

/** As pasted from a sentence: "shower," or “shower”. */
const withoutPunctuation = (word) =>
  word
    .replace(/(?<=[\p{L}\d"“”»«)])[,.;?!]+$|(?<=\p{L}{3}):$/u, '')
    .replace(/^["“„»«(](.*[\p{L}\d].*)["“”»«)]$/u, '$1');

/** Folded, and the longest first, since that is the likeliest to rule a row out. */
export const searchWords = (search = '') =>
  fold(search)
    .split(/\s+/)
    .filter(Boolean)
    .map(withoutPunctuation)
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_WORDS);

/** A filter for a list of some thousand rows at most: each word is in one of these folded columns. */
export const holdsWords = (search, columns) => (eb) =>
  eb.and(searchWords(search).map((word) => eb.or(columns.map((column) => contains(column, word)))));

// Most rows hold a given letter, so it is quicker to test each row than to gather them all.
const isLetter = (word) => word.length === 1;

/** The start of a query on the rows of `table` whose `searchText` holds the word. */
export function rowsWith(db, table, word) {
  if (!isSqlite(db) || isLetter(word))
    return db.selectFrom(table).where(contains(`${table}.searchText`, word));
  return db
    .selectFrom(sql`(${rowidsWith(table, [word])})`.as('found'))
    .crossJoin(table)
    .whereRef(`${table}.rowid`, '=', 'found.rowid');
}

function filterOf({ where, column, among }, word) {
  if (where) return where;
  return isLetter(word)
    ? sql`exists (select 1 from ${among} as given where given.id = ${sql.ref(column)})`
    : sql`${sql.ref(column)} in ${among}`;
}

// Unlike `in`, a join can stop part of the way.
const rowidsOf = (table, { where, column, among }) =>
  where
    ? sql`select rowid from ${sql.table(table)} where ${where}`
    : sql`select ${sql.table(table)}.rowid from ${among} as given
        cross join ${sql.table(table)} on ${sql.ref(column)} = given.id`;

/**
 * The `rowid`s, as JSON, of the rows that hold all these words in their own text or one of them elsewhere, unless
 * they are too many. With n of t rows, a page takes sorting n or reading 50 t / n, and sorting costs five times as much.
 */
async function fewCandidates(db, table, terms) {
  const words = terms.map(({ word }) => word);
  const elsewhere = terms.flatMap(({ places }) => places).map((place) => rowidsOf(table, place));
  const candidates = sql.join([rowidsWith(table, words), ...elsewhere], sql` union all `);
  const tooMany = sql`(select 1 + cast(sqrt(10 * coalesce(max(rowid), 0)) as integer) from ${sql.table(table)})`;
  const few = await db
    .selectFrom(sql`(${candidates} limit ${tooMany})`.as('candidates'))
    .select(sql`json_group_array(rowid)`.as('rowids'))
    .having(sql`count(*) < ${tooMany}`)
    .executeTakeFirst();
  return few?.rowids;
}

// A list reads rows in its order until the page is full, and so reads them all when few match. PostgreSQL sees that
// from its statistics. SQLite has to be handed the few.
async function rowsToRead(db, table, terms) {
  const long = terms.filter(({ word }) => fillsTrigram(word));
  const attempts = [...(long.length > 1 ? [long] : []), ...terms.map((term) => [term])];
  for (const attempt of isSqlite(db) ? attempts : []) {
    const rowids = await fewCandidates(db, table, attempt);
    if (rowids)
      return sql`(
        select * from ${sql.table(table)} not indexed where rowid in (select value from json_each(${rowids}))
      )`.as(table);
  }
  return table;
}

/**
 * Stands for `table` in a query, with only the rows that match. A word is looked for in the row's `searchText`, and
 * in each of `placesOf(word)`: a `{ column, among }`, where `among` selects an `id`, or a `{ where }` on the table.
 * `mayMatchText(word)` is a further condition on a match in the row's own text.
 */
export async function searched(db, table, search, placesOf, mayMatchText = () => sql`true`) {
  const terms = searchWords(search).map((word) => ({ word, places: placesOf(word).filter(Boolean) }));
  if (terms.length === 0) return table;
  const isFound = (eb, { word, places }) =>
    eb.or([
      sql`(${contains(`${table}.searchText`, word)} and ${mayMatchText(word)})`,
      ...places.map((place) => filterOf(place, word)),
    ]);
  const rows = await rowsToRead(db, table, terms);
  const matches = db
    .selectFrom(rows)
    .selectAll()
    .where((eb) => eb.and(terms.map((term) => isFound(eb, term))))
    .as(table);
  if (rows !== table) shortlisted.add(matches);
  return matches;
}

/**
 * Joins a table, or what `searched` gave, to the parent table whose order the list follows. SQLite keeps the order of
 * a cross join, and going parent by parent it stops at the end of the page.
 */
export function underParents(db, rows, parents, column) {
  const [first, second] = shortlisted.has(rows) ? [rows, parents] : [parents, rows];
  return db.selectFrom(first).crossJoin(second).whereRef(column, '=', `${parents}.id`);
}
