import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

export const PDF_TYPE = 'application/pdf';

const rendering = pLimit(2);

/**
 * The bytes of an A4 document. `compose()` gives its `{ title, language, footer, blocks }`; blocks.js has the kinds
 * of block. It is drawn in a thread of its own, which loads pdfkit while `compose` runs and other requests go on.
 */
export const renderPdf = (compose) =>
  rendering(async () => {
    const worker = new Worker(new URL('./pdfWorker.js', import.meta.url));
    const handOver = async () => worker.postMessage(await compose());
    try {
      const [[bytes]] = await Promise.all([once(worker, 'message'), handOver()]);
      return Buffer.from(bytes);
    } finally {
      await worker.terminate();
    }
  });
