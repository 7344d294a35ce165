import { existsSync } from 'node:fs';
import { migrate } from './migrate.js';
import { makePrivate, sqliteFile } from './sqliteFiles.js';
import { addTrigramIndexes } from './trigramIndexes.js';

const connect = async ({ databaseUrl, dataDir }, options) =>
  databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, options)
    : (await import('./sqlite.js')).openSqlite(sqliteFile(dataDir));

/**
 * `{ engine, db, transact, close }`: `db` reads, and `transact(work)` hands `work` a transaction.
 * With the option `forLongWork`, a statement may take minutes instead of seconds, and its rows may be streamed.
 */
export function connectDatabase(settings, options) {
  if (!settings.databaseUrl) makePrivate(sqliteFile(settings.dataDir));
  return connect(settings, options);
}

export async function openDatabase(settings) {
  const migrating = await connectDatabase(settings, { forLongWork: true });
  try {
    await migrating.transact(async (db) => {
      await migrate(db, { engine: migrating.engine, timeZone: settings.timeZone });
      if (migrating.engine === 'postgres') await addTrigramIndexes(db);
    });
    return await connect(settings);
  } finally {
    await migrating.close();
  }
}

/** The database as it stands, not migrated; null where no server has run yet. */
export async function connectIfInstalled(settings, options) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) return null;
  const database = await connect(settings, options);
  if ((await database.db.introspection.getTables()).some(({ name }) => name === 'migrations'))
    return database;
  await database.close();
  return null;
}
