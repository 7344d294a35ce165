import { setTimeout as pause } from 'node:timers/promises';

/** Polls until `check` gives something, and gives that. */
export async function eventually(check, what = check.toString()) {
  const giveUpAt = performance.now() + 30_000;
  while (performance.now() < giveUpAt) {
    const result = await check();
    if (result) return result;
    await pause(15);
  }
  throw new Error(`This never happened: ${what}`);
}
