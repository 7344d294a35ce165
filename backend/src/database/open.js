import { migrate } from './migrate.js';

/** `{ engine, db, transact, close }`: `db` reads, and `transact(work)` hands `work` a transaction. */
export async function connectDatabase({ databaseUrl, dataDir }) {
  return databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl)
    : (await import('./sqlite.js')).openSqlite(dataDir);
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
