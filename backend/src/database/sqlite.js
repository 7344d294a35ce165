import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sharedCommits } from './sharedCommits.js';

function rowMaker(names) {
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  };
}

/** The driver makes a row's object at half the speed that JavaScript makes it from a list of values. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  let toRow;
  return {
    reader: true,
    all(parameters) {
      const rows = statement.raw(true).all(parameters);
      // Only a run makes the connection notice the columns that a migration has added.
      toRow ??= rowMaker(statement.columns().map(({ name }) => name));
      return rows.map(toRow);
    },
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

function connect(file) {
  const connection = new Database(file, { timeout: 15_000 });
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default would acknowledge a commit before it is on disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // What is erased must not linger in the file's free space.
  connection.pragma('secure_delete = FAST');
  // Each write's savepoint keeps the pages that it changes, which would otherwise spill into a file.
  connection.pragma('temp_store = MEMORY');

  const statements = new LRUCache({
    max: 500,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  function prepare(text) {
    // A cached statement would go on naming the columns as they were.
    if (text.startsWith('alter table')) statements.clear();
    return statements.memo(text);
  }
  const db = new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => {} } }) });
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
    /** For a restore, which checks all references at its end. It has no effect inside a transaction. */
    stopCheckingReferences: () => writer.connection.pragma('foreign_keys = OFF'),
    async close() {
      await commits.drained();
      reader.connection.close();
      writer.connection.close();
    },
  };
}
