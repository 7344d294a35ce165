import pLimit from 'p-limit';
import { Refusal } from './errors.js';

const MOST_WAITING = 20;
const queue = pLimit(1);

/** Runs work that can take 200 MB, such as decoding a large picture or reading a workbook, one piece at a time. */
export async function heavyWork(work) {
  if (queue.pendingCount >= MOST_WAITING) throw new Refusal('busy');
  return queue(work);
}
