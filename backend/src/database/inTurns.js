import { setImmediate as nextTurn } from 'node:timers/promises';

const WRITES_PER_TURN = 20;
const READS_PER_TURN = 500;

/** SQLite is synchronous, so a long run of writes has to yield to other requests itself. */
export async function inTurns(items, write) {
  for (const [index, item] of items.entries()) {
    await write(item);
    if ((index + 1) % WRITES_PER_TURN === 0) await nextTurn();
  }
}

/** The same for a long read: the items in batches, each small enough for one query. */
export async function* inBatches(items) {
  for (let start = 0; start < items.length; start += READS_PER_TURN) {
    yield items.slice(start, start + READS_PER_TURN);
    await nextTurn();
  }
}
