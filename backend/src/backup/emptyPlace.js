import { sql } from 'kysely';
import { appliedMigrations, migrate } from '../database/migrate.js';
import { openSqlite } from '../database/sqlite.js';
import { SetupError } from '../errors.js';
import { dataTables, tableNames } from './format.js';

/** What our migrations make. A PostgreSQL database may also hold someone else's tables. */
async function ownTables() {
  const scratch = openSqlite(':memory:');
  const names = await scratch
    .transact((db) => migrate(db, { engine: 'sqlite', timeZone: 'UTC' }).then(() => tableNames(db)))
    .finally(scratch.close);
  return [...names, 'socket_io_attachments'];
}

/** Gives the database empty tables in the format of `migrations`, also where a newer server has been started. */
export async function prepareEmptyPlace(db, place, migrations) {
  const { engine } = place;
  await migrate(db, place, migrations);
  const tables = await dataTables(db);
  // A server may be running, and must not add what is then dropped.
  if (engine === 'postgres')
    await sql`lock table ${sql.join(tables.map((table) => sql.id(table)))} in exclusive mode`.execute(db);

  await db.deleteFrom('installation').execute();
  for (const table of tables) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst())
      throw new SetupError(
        'This place already holds an installation. Restore into an empty DATA_DIR or database.',
      );
  }
  if ((await appliedMigrations(db)).length === migrations.length) return;

  for (const table of await ownTables())
    await sql`drop table if exists ${sql.id(table)} ${sql.raw(engine === 'postgres' ? 'cascade' : '')}`.execute(
      db,
    );
  await migrate(db, place, migrations);
}
