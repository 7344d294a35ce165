// What PostgreSQL gains from prepared.js: each connection plans those statements once, and waits for fewer answers.
import { preparedStatements } from './prepared.js';

// Each takes the server's memory for as long as its connection lasts.
const MOST_NAMES = 200;

/** The error of a named statement whose table has gained a column, as when another process migrates. */
export const OUTDATED_STATEMENT = '0A000';

function connectionOf(client) {
  const names = new Map();
  let namesGiven = 0;
  let isInTransaction = false;
  const unanswered = [];

  function nameOf(text) {
    if (!names.has(text) && namesGiven < MOST_NAMES) names.set(text, `s${++namesGiven}`);
    return names.get(text);
  }

  async function run(text, values) {
    const statement = text === 'begin' ? { needsAnswer: false } : preparedStatements.get(text);
    const name = statement && nameOf(text);
    if (['begin', 'commit', 'rollback'].includes(text)) isInTransaction = text === 'begin';
    if (text === 'rollback') unanswered.length = 0;

    const answer = client.query({ text, values, name });
    unanswered.push(answer);
    if (isInTransaction && statement?.needsAnswer === false) {
      // If it fails, so does the next statement that is waited for, which is the commit at the latest.
      answer.catch(() => {});
      return { rows: [] };
    }
    try {
      return (await Promise.all(unanswered.splice(0))).at(-1);
    } catch (error) {
      if (!name || error.code !== OUTDATED_STATEMENT) throw error;
      names.clear();
      if (isInTransaction) throw error;
      return client.query(text, values);
    }
  }

  return { query: run, release: (isBroken) => client.release(isBroken) };
}

/** The pool as Kysely uses it. Its clients must be in pipeline mode. */
export function poolForQueries(pool) {
  const connections = new WeakMap();
  return {
    async connect() {
      const client = await pool.connect();
      if (!connections.has(client)) connections.set(client, connectionOf(client));
      return connections.get(client);
    },
  };
}
