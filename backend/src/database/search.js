// A row matches a search if each of its words is found in one of the places that the list names.
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { contains, isSqlite } from './rows.js';
import { shortlist } from './shortlist.js';
import { hasInText } from './trigramIndexes.js';
import { rowidsWith } from './wordIndex.js';

const MOST_WORDS = 6;

const shortlisted = new WeakSet();

/** Whether what `searched` gave starts from the matching rows. They then come in no index's order. */
export const isShortlisted = (rows) => shortlisted.has(rows);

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

const isLetter = (word) => word.length === 1;

/** The start of a query on the rows of `table` whose `searchText` holds the word. */
export function rowsWith(db, table, word) {
  if (!isSqlite(db)) return db.selectFrom(table).where(hasInText(table, word));
  if (isLetter(word)) return db.selectFrom(table).where(contains(`${table}.searchText`, word));
  return db
    .selectFrom(sql`(${rowidsWith(table, [word])})`.as('found'))
    .crossJoin(table)
    .whereRef(`${table}.rowid`, '=', 'found.rowid');
}

function filterOf({ where, column, among }, testsEachRow) {
  if (where) return where;
  return testsEachRow
    ? sql`exists (select 1 from ${among} as given where given.id = ${sql.ref(column)})`
    : sql`${sql.ref(column)} in ${among}`;
}

/**
 * Stands for `table` in a query, with only the rows that match. A word is looked for in the row's `searchText`, and
 * in each of `placesOf(word)`: a `{ column, among }`, where `among` selects an `id`, or a `{ where }` on the table.
 * `mayMatchText(word)` is a further condition on a match in the row's own text. `isForCounting` says that the query
 * will not stop after a page.
 */
export async function searched(
  db,
  table,
  search,
  placesOf,
  { mayMatchText = () => sql`true`, isForCounting } = {},
) {
  const terms = searchWords(search).map((word) => ({ word, places: placesOf(word).filter(Boolean) }));
  if (terms.length === 0) return table;
  const isFound = (eb, { word, places }) =>
    eb.or([
      sql`(${contains(`${table}.searchText`, word)} and ${mayMatchText(word)})`,
      // Most rows hold a given letter, so for a page it is quicker to test each row than to gather them all.
      ...places.map((place) => filterOf(place, isLetter(word) && !isForCounting)),
    ]);
  const few = await shortlist(db, table, terms, isForCounting);
  const matches = db
    .selectFrom(few?.as(table) ?? table)
    .selectAll()
    .where((eb) => eb.and(terms.map((term) => isFound(eb, term))))
    .as(table);
  if (few) shortlisted.add(matches);
  return matches;
}

/**
 * Joins a table, or what `searched` gave, to the parent table whose order the list follows. SQLite keeps the order of
 * a cross join, and going parent by parent it stops at the end of the page.
 */
export function underParents(db, rows, parents, column) {
  const [first, second] = isShortlisted(rows) ? [rows, parents] : [parents, rows];
  return db.selectFrom(first).crossJoin(second).whereRef(column, '=', `${parents}.id`);
}
