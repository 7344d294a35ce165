// A list reads its rows in order until the page is full, and so reads them all when few match. PostgreSQL plans by
// its statistics; SQLite has to be told. A shortlist is a query for the `rowid`s of all the rows that can match.
import { sql } from 'kysely';
import { isSqlite } from './rows.js';

export const anyOf = (...shortlists) => sql.join(shortlists, sql` union all `);

/** The rows whose `column` is among the `id`s that a query gives. Unlike `in`, a join can stop part of the way. */
export const rowidsWhere = (table, column, ids) => sql`
  select listed.rowid as rowid from ${ids} as given
  cross join ${sql.table(table)} as listed on listed.${sql.ref(column)} = given.id`;

/**
 * A query that gives the shortlist's `rowids` as JSON, or no row if it is too long to be worth using. With n of a
 * table's t rows on it, a page takes sorting n or reading 50 t / n, and sorting a row costs five times as much.
 */
export function ifShort(db, table, shortlist) {
  const tooMany = sql`(select 1 + cast(sqrt(10 * coalesce(max(rowid), 0)) as integer) from ${sql.table(table)})`;
  return db
    .selectFrom(sql`(${shortlist} limit ${tooMany})`.as('shortlist'))
    .select(sql`json_group_array(rowid)`.as('rowids'))
    .having(sql`count(*) < ${tooMany}`);
}

/** Stands for `table` in a query that should start from these rows. */
export const shortlisted = (table, rowids) =>
  sql`(select * from ${sql.table(table)} not indexed where rowid in (select value from json_each(${rowids})))`.as(
    table,
  );

/** `shortlisted` with the first of `shortlists` that is worth using, if any is. */
export async function shortlistedIfFew(db, table, shortlists) {
  for (const shortlist of isSqlite(db) ? shortlists : []) {
    const short = await ifShort(db, table, shortlist).executeTakeFirst();
    if (short) return shortlisted(table, short.rowids);
  }
}
