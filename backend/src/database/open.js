import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from './migrate.js';

const sqliteFile = (dataDir) => join(dataDir, 'housing.sqlite');

/** `{ engine, db, transact, close }`: `db` reads, and `transact(work)` hands `work` a transaction. */
export async function connectDatabase({ databaseUrl, dataDir }) {
  return databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl)
    : (await import('./sqlite.js')).openSqlite(sqliteFile(dataDir));
}

export async function openDatabase(settings) {
  const database = await connectDatabase(settings);
  try {
    await database.transact((db) => migrate(db, database.engine));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** The database as it stands, not migrated; null where no server has run yet. */
export async function connectIfInstalled(settings) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) return null;
  const database = await connectDatabase(settings);
  if ((await database.db.introspection.getTables()).some(({ name }) => name === 'migrations'))
    return database;
  await database.close();
  return null;
}
