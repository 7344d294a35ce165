import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../errors.js';
import { heavyWork } from '../heavyWork.js';

const MOST_MILLISECONDS = 15_000;
const resourceLimits = { maxOldGenerationSizeMb: 200 };

async function readInWorker(source, options) {
  const worker = new Worker(new URL('listWorker.js', import.meta.url), {
    workerData: { source, options },
    resourceLimits,
  });
  try {
    const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(MOST_MILLISECONDS) });
    return answer;
  } catch (error) {
    throw ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code)
      ? new Refusal('list_too_large')
      : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * `parseList` in a thread that ends with it, so that a large or hostile file stalls no other request
 * and the spreadsheet libraries take no memory between imports.
 */
export async function readList(source, options) {
  const { list, refusal } = await heavyWork(() => readInWorker(source, options));
  if (refusal) throw new Refusal(refusal.code, refusal.details);
  return list;
}
