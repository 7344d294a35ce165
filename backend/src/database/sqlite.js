import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { HandleEmptyInListsPlugin, Kysely, replaceWithNoncontingentExpression, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sharedCommits } from './sharedCommits.js';

function connect(file) {
  const connection = new Database(file, { timeout: 15_000 });
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default would acknowledge a commit before it is on disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // What is erased must not linger in the file's free space.
  connection.pragma('secure_delete = FAST');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => connection.prepare(text) });
  const prepare = (text) => statements.memo(text);
  const db = new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => {} } }),
    plugins: [new HandleEmptyInListsPlugin({ strategy: replaceWithNoncontingentExpression })],
  });
  return { connection, db, run: (text) => prepare(text).run() };
}

/** Reads have a connection of their own, so they never see a write that is not yet committed. */
export function openSqlite(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = connect(file);
  const reader = connect(file);
  reader.connection.pragma('query_only = ON');
  const commits = sharedCommits(writer);

  return {
    engine: 'sqlite',
    db: reader.db,
    transact: commits.transact,
    async close() {
      await commits.drained();
      reader.connection.close();
      writer.connection.close();
    },
  };
}
