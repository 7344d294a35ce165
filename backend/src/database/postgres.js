import {
  HandleEmptyInListsPlugin,
  Kysely,
  PostgresDialect,
  replaceWithNoncontingentExpression,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

// A deadlock, or a unique or foreign key that another transaction got to first. The next try sees what that one did.
const LOST_RACE = ['40P01', '23505', '23503'];
const TRIES = 4;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString) {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails the query that uses it. Unheard, the event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new HandleEmptyInListsPlugin({ strategy: replaceWithNoncontingentExpression })],
  });

  async function transact(work, triesLeft = TRIES) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!LOST_RACE.includes(error.code) || triesLeft === 1) throw error;
      return transact(work, triesLeft - 1);
    }
  }

  return { engine: 'postgres', db, pool, transact, close: () => pool.end() };
}
