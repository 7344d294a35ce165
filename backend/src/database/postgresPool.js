import { Socket } from 'node:net';
import pg from 'pg';
import { waitAtMost } from '../waitAtMost.js';

const CONNECT_DEADLINE = 10_000;
const CLOSE_DEADLINE = 2000;
// Lets PostgreSQL's own timeout arrive first, which keeps the connection.
const SILENCE_MARGIN = 3000;

// The defaults suit long reports from spinning disks. Compiling a query, or starting workers for it, takes longer
// than any of ours runs.
const PLANNER_SETTINGS = { jit: 'off', max_parallel_workers_per_gather: 0, random_page_cost: 1.1 };

/** Statements that follow each other with no wait between them leave in one packet. */
class GatheringSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

/** A pool in which nothing waits for ever: after a failover, open connections often go silent and never close. */
export function openPool(connectionString, { statementDeadline, pipeline }) {
  const sockets = new Set();
  const longestSilence = statementDeadline + SILENCE_MARGIN;
  const settings = {
    ...PLANNER_SETTINGS,
    // PostgreSQL gives up too, or a transaction whose client is cut off would keep its locks.
    statement_timeout: statementDeadline,
    idle_in_transaction_session_timeout: longestSilence,
  };

  function newSocket() {
    const socket = new GatheringSocket().once('close', () => sockets.delete(socket));
    sockets.add(socket);
    return socket.setTimeout(longestSilence, () => {
      const error = new Error(`PostgreSQL was silent for ${longestSilence / 1000} s`);
      socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
    });
  }

  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: CONNECT_DEADLINE,
    stream: newSocket,
    pipeline,
    onConnect: (client) =>
      client.query(
        Object.entries(settings)
          .map(([name, value]) => `set ${name} = ${value}`)
          .join('; '),
      ),
  });
  // A dropped connection fails the query that uses it. Unheard, the event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function close() {
    await waitAtMost(CLOSE_DEADLINE, pool.end());
    for (const socket of sockets) socket.destroy();
  }
  return { pool, close };
}

/**
 * The pool as Socket.IO's adapter may use it. The adapter never releases a listening client that has died, and
 * asks for two new ones if it died during LISTEN. Its heartbeat, every 5 s, keeps a sound one from falling silent.
 */
export function poolForEvents(pool) {
  let isTaken = false;
  return {
    query: (...args) => pool.query(...args),
    async connect() {
      // A refusal would only make the adapter ask again.
      if (isTaken || pool.ending) return new Promise(() => {});
      isTaken = true;
      const client = await pool.connect().catch((error) => {
        isTaken = false;
        throw error;
      });
      return client.once('end', () => {
        isTaken = false;
        client.release(true);
      });
    },
  };
}
