import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

/** Polls until what `read` gives `isRight`, or the patience ends. Gives the last reading. */
export async function readUntil(read, isRight, patience = 30_000) {
  const giveUpAt = performance.now() + patience;
  for (;;) {
    const reading = await read();
    if (isRight(reading) || performance.now() > giveUpAt) return reading;
    await pause(15);
  }
}

/** Polls until `check` gives something, and gives that. */
export async function eventually(check, what = check.toString()) {
  const result = await readUntil(check, Boolean);
  if (!result) throw new Error(`This never happened: ${what}`);
  return result;
}

/** Polls until `read` gives `expected`, and otherwise fails with the difference. */
export async function becomes(read, expected) {
  assert.deepEqual(await readUntil(read, (reading) => isDeepStrictEqual(reading, expected)), expected);
}
