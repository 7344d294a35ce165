// On PostgreSQL, search is indexed by the extension pg_trgm, which not every role may create. So this is no migration:
// each start tries again, and until it works a search reads the rows.
import { sql } from 'kysely';
import { contains } from './rows.js';
import { INDEXED_TABLES } from './wordIndex.js';

// Not allowed; not installed on the server (two codes, by version).
const NO_EXTENSION = ['42501', '0A000', '58P01'];
// In kB. The write that fills this list also empties it into the index, so a short one keeps that write quick.
const PENDING_LIST = 256;
const INDEXED_BY_CHARACTER = ['cases', 'statusEvents'];

/** A filter for rows whose `searchText` holds the word, spelled so that an index can answer it. */
export function hasInText(table, word) {
  const column = `${table}.searchText`;
  const text = sql.ref(column);
  // For a word that gives pg_trgm no trigram, `like` would read the whole index and then every row.
  const holdsWord =
    INDEXED_BY_CHARACTER.includes(table) && !/[a-z\d]{3}/.test(word)
      ? sql`string_to_array(${text}, null) @> string_to_array(${word}, null) and strpos(${text}, ${word}) > 0`
      : contains(column, word);
  return sql`(${text} <> '' and ${holdsWord})`;
}

/** Gives the extension's schema, or nothing. */
async function installExtension(db) {
  await sql`savepoint extension`.execute(db);
  try {
    await sql`create extension if not exists pg_trgm`.execute(db);
  } catch (error) {
    if (!NO_EXTENSION.includes(error.code)) throw error;
    await sql`rollback to extension`.execute(db);
  }
  const { rows } = await sql`select nspname from pg_extension
    join pg_namespace on pg_namespace.oid = extnamespace
    where extname = 'pg_trgm' and has_schema_privilege(extnamespace, 'usage')`.execute(db);
  return rows[0]?.nspname;
}

/** For the transaction that has migrated, whose lock keeps other processes waiting. */
export async function addTrigramIndexes(db) {
  const schema = await installExtension(db);
  for (const table of schema ? INDEXED_TABLES : []) {
    const name = `${table}_trigrams`;
    // `if not exists` would lock the table against writes at every start.
    const { rows } = await sql`select to_regclass(quote_ident(${name})) as found`.execute(db);
    if (rows[0].found) continue;
    await sql`create index ${sql.id(name)} on ${sql.table(table)}
      using gin ("searchText" ${sql.id(schema, 'gin_trgm_ops')})
      with (gin_pending_list_limit = ${sql.lit(PENDING_LIST)}) where "searchText" <> ''`.execute(db);
  }
}
