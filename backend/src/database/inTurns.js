import { setImmediate as nextTurn } from 'node:timers/promises';

const WRITES_PER_TURN = 20;

/** SQLite answers without waiting, so a long run of writes has to let other requests in itself. */
export async function inTurns(items, write) {
  for (const [index, item] of items.entries()) {
    await write(item);
    if ((index + 1) % WRITES_PER_TURN === 0) await nextTurn();
  }
}
