import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../../errors.js';

export const PDF_TYPE = 'application/pdf';

const MOST_WAITING = 50;
const rendering = pLimit(2);

/**
 * The bytes of an A4 document. `compose()` gives its `{ title, language, footer, blocks }`; blocks.js has the kinds
 * of block. It is drawn in a thread of its own, which loads pdfkit while `compose` runs and other requests go on.
 */
export async function renderPdf(compose) {
  if (rendering.pendingCount >= MOST_WAITING) throw new Refusal('busy');
  return rendering(async () => {
    const worker = new Worker(new URL('./pdfWorker.js', import.meta.url));
    const handOver = async () => worker.postMessage(await compose());
    try {
      const [[bytes]] = await Promise.all([once(worker, 'message'), handOver()]);
      return Buffer.from(bytes);
    } finally {
      await worker.terminate();
    }
  });
}
