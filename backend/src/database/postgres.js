import { MINUTE } from '@tenant-housing/common/rules/dates';
import {
  HandleEmptyInListsPlugin,
  Kysely,
  PostgresDialect,
  replaceWithNoncontingentExpression,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { openPool, poolForEvents } from './postgresPool.js';
import { OUTDATED_STATEMENT, poolForQueries } from './postgresStatements.js';

const STATEMENT_DEADLINE = 12_000;
const LONG_WORK_DEADLINE = 10 * MINUTE;

// A deadlock, or a key or a table that another transaction got to first. The next try sees what that one did.
const LOST_RACE = ['40P01', '23505', '23503', OUTDATED_STATEMENT];
const TRIES = 4;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** pg-cursor's `close` waits for an answer, also on a connection that is gone. */
class ClosableCursor extends Cursor {
  #hasFailed = false;

  read(rowCount) {
    return super.read(rowCount).catch((error) => {
      this.#hasFailed = true;
      throw error;
    });
  }

  async close() {
    if (!this.#hasFailed) await super.close();
  }
}

export function openPostgres(connectionString, { forLongWork = false } = {}) {
  const { pool, close } = openPool(connectionString, {
    statementDeadline: forLongWork ? LONG_WORK_DEADLINE : STATEMENT_DEADLINE,
    // A cursor, which a backup reads by, cannot share a pipeline.
    pipeline: !forLongWork,
  });
  const db = new Kysely({
    dialect: new PostgresDialect(
      forLongWork ? { pool, cursor: ClosableCursor } : { pool: poolForQueries(pool) },
    ),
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

  return { engine: 'postgres', db, eventPool: poolForEvents(pool), transact, close };
}
