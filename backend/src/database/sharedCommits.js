import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_PER_COMMIT = 64;

/**
 * SQLite has one writer, and most of a small write's time is the sync to disk. So writes that wait together
 * share one commit. Each runs in a savepoint, and none is answered before that commit is on disk.
 */
export function sharedCommits({ connection, db, run }) {
  const waiting = [];
  let draining = null;

  async function attempt({ work, resolve, reject }) {
    run('savepoint one_write');
    try {
      const result = await work(db);
      run('release one_write');
      return () => resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction, and the writes before this one with it.
      if (!connection.inTransaction) throw error;
      run('rollback to one_write');
      run('release one_write');
      return () => reject(error);
    }
  }

  async function commitTogether(writes) {
    try {
      run('begin immediate');
      const answers = [];
      for (const write of writes) answers.push(await attempt(write));
      run('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of writes) reject(error);
      if (connection.inTransaction) run('rollback');
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await nextTurn();
      await commitTogether(waiting.splice(0, MOST_PER_COMMIT));
    }
    draining = null;
  }

  return {
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    drained: () => draining,
  };
}
