import { parentPort, workerData } from 'node:worker_threads';
import { ListRefusal } from './ListRefusal.js';
import { parseList } from './parseList.js';

try {
  parentPort.postMessage({ list: await parseList(workerData.source, workerData.options) });
} catch (error) {
  if (!(error instanceof ListRefusal)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, details: error.details } });
}
