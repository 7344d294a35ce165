import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { SetupError } from '../errors.js';

export const sqliteFile = (dataDir) => join(dataDir, 'housing.sqlite');

// Windows has no such modes, and reports every file as open to all.
export const isOpenToOthers = (path) =>
  process.platform !== 'win32' && Boolean(statSync(path, { throwIfNoEntry: false })?.mode & 0o077);

/** Those of a database's files that other users of the machine may open. */
export const exposedFiles = (file) => [file, `${file}-wal`, `${file}-shm`].filter(isOpenToOthers);

/** Makes the file if need be. SQLite gives its mode to the files that it puts beside it. */
export function makePrivate(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  for (const path of exposedFiles(file)) chmodSync(path, 0o600);
}

/** Keeps other servers out of the folder until `close()`. The system frees the lock however the process ends. */
export async function lockFolder(dataDir) {
  const { default: Database } = await import('better-sqlite3');
  const file = join(dataDir, 'server.lock');
  makePrivate(file);
  try {
    return new Database(file, { timeout: 1000 }).exec('pragma journal_mode = memory; begin immediate');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `${dataDir} is in use by another server. Stop that one, or give both a DATABASE_URL and an S3_URL.`,
    );
  }
}
