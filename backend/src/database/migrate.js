import { dateIn } from '@tenant-housing/common/rules/dates';
import { sql } from 'kysely';
import { SetupError } from '../errors.js';
import { MIGRATIONS } from './migrations/index.js';

const MIGRATION_LOCK = 48_291_600;

/** The few statements that migrations are written in, the same on both engines. */
function schemaTools(db, engine, timeZone) {
  const run = (text) => sql.raw(text).execute(db);
  // Byte order, as in SQLite, so that cursors and sort keys mean the same; references that a restore can defer.
  const typed = (definition) =>
    engine === 'postgres'
      ? definition.replace(/^text/, '$& collate "C"').replace(/references \S+/, '$& deferrable')
      : definition;
  const quoted = (names) => names.map((name) => `"${name}"`).join(', ');

  return {
    db,
    engine,
    run,
    now: new Date().toISOString(),
    /** The operator's date at an instant, if there is one. */
    dateOf: (instant) => instant && dateIn(timeZone, instant),
    table(name, columns, { key } = {}) {
      const lines = Object.entries(columns).map(([column, definition]) => `"${column}" ${typed(definition)}`);
      if (key) lines.push(`primary key (${quoted(key)})`);
      // With a compound key, SQLite can keep the rows in the key's own tree.
      return run(
        `create table "${name}" (${lines.join(', ')})${key && engine === 'sqlite' ? ' without rowid' : ''}`,
      );
    },
    index: (table, columns, { unique, where, name = [table, ...columns].join('_') } = {}) =>
      run(
        `create ${unique ? 'unique ' : ''}index "${name}" on "${table}" (${quoted(columns)})` +
          (where ? ` where ${where}` : ''),
      ),
  };
}

export function refuseNewerFormat(appliedNames) {
  if (appliedNames.every((name) => Object.hasOwn(MIGRATIONS, name))) return;
  throw new SetupError('This data was written by a newer release of Tenant Housing. Install that release.');
}

export const appliedMigrations = async (db) =>
  (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);

/**
 * Applies those of `names` that are missing, in the transaction `db` and under a lock: processes that start
 * together migrate once, and a failure changes nothing.
 */
export async function migrate(db, { engine, timeZone }, names = Object.keys(MIGRATIONS)) {
  const tools = schemaTools(db, engine, timeZone);
  if (engine === 'postgres') await tools.run(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await tools.run('create table if not exists migrations (name text primary key)');

  const applied = await appliedMigrations(db);
  refuseNewerFormat([...applied, ...names]);
  for (const name of names.filter((wanted) => !applied.includes(wanted))) {
    await MIGRATIONS[name](tools);
    await db.insertInto('migrations').values({ name }).execute();
  }
}
