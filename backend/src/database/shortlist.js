// A list reads rows in its order until the page is full, and so reads them all when few match. Neither engine can
// foresee that for a search, so the candidates are counted first, and the query starts from them if they are few.
import { sql } from 'kysely';
import { isSqlite } from './rows.js';
import { hasInText } from './trigramIndexes.js';
import { fillsTrigram, rowidsWith } from './wordIndex.js';

// Candidates are few below the square root of this times the table's t rows. With n of them, a page takes sorting n
// or reading 50 t / n, and sorting costs five times as much. A count up to 1,000 takes fetching n or
// reading 1,000 t / n, and fetching costs over twice as much.
const BREAK_EVEN = { page: 10, count: 400 };

const wordsOf = (terms) => terms.map(({ word }) => word);
const placesOf = (terms) => terms.flatMap(({ places }) => places);

/** A row with `selection` of the candidates that `queries` give, or nothing if they are too many. */
function ifFew(db, queries, selection, rowCount, breakEven) {
  const tooMany = sql`(1 + cast(sqrt(${sql.lit(breakEven)} * (${rowCount})) as integer))`;
  return db
    .selectFrom(sql`(${sql.join(queries, sql` union all `)} limit ${tooMany})`.as('candidates'))
    .select(selection)
    .having(sql`count(*) < ${tooMany}`)
    .executeTakeFirst();
}

async function fewOnSqlite(db, name, terms, breakEven) {
  const table = sql.table(name);
  // Unlike `in`, a join can stop part of the way.
  const elsewhere = placesOf(terms).map(({ where, column, among }) =>
    where
      ? sql`select rowid from ${table} where ${where}`
      : sql`select ${table}.rowid from ${among} as given cross join ${table} on ${sql.ref(column)} = given.id`,
  );
  const queries = [rowidsWith(name, wordsOf(terms)), ...elsewhere];
  const rowCount = sql`select coalesce(max(rowid), 0) from ${table}`;
  const few = await ifFew(db, queries, sql`json_group_array(rowid)`.as('rowids'), rowCount, breakEven);
  return (
    few &&
    sql`(select * from ${table} not indexed where rowid in (select value from json_each(${few.rowids})))`
  );
}

async function fewOnPostgres(db, name, terms, breakEven) {
  const table = sql.table(name);
  const inText = sql.join(
    wordsOf(terms).map((word) => hasInText(name, word)),
    sql` and `,
  );
  const rowsWhere = (condition) => sql`select 1 from ${table} where ${condition}`;
  const queries = [
    ...placesOf(terms).map(({ where, column, among }) => where ?? sql`${sql.ref(column)} in ${among}`),
    inText,
  ].map(rowsWhere);
  const rowCount = sql`select greatest(reltuples, 1) from pg_class where oid = to_regclass(quote_ident(${name}))`;
  if (!(await ifFew(db, queries, sql`count(*)`.as('count'), rowCount, breakEven))) return undefined;

  // Unlike `in`, `any` lets each side of an `or` use its index. The offset keeps the list's order out of this plan.
  const elsewhere = placesOf(terms).map(
    ({ where, column, among }) => where ?? sql`${sql.ref(column)} = any(array${among})`,
  );
  return sql`(select * from ${table} where ${sql.join([inText, ...elsewhere], sql` or `)} offset 0)`;
}

/**
 * A query for the few rows that may match all `terms`, each a `{ word, places }`, or nothing if there are many.
 * They hold all the long words in their own text or one of them elsewhere, or else they hold one rare word.
 */
export async function shortlist(db, table, terms, isForCounting) {
  const findFew = isSqlite(db) ? fewOnSqlite : fewOnPostgres;
  const long = terms.filter(({ word }) => fillsTrigram(word));
  for (const attempt of [...(long.length > 1 ? [long] : []), ...terms.map((term) => [term])]) {
    const few = await findFew(db, table, attempt, BREAK_EVEN[isForCounting ? 'count' : 'page']);
    if (few) return few;
  }
}
