import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '../errors.js';
import { heavyWork } from '../heavyWork.js';

const MOST_MILLISECONDS = 15_000;
const MOST_HEAP = ['--max-old-space-size=120', '--max-semi-space-size=4'];

async function readInProcess(source, options) {
  const child = fork(new URL('listProcess.js', import.meta.url), {
    execArgv: MOST_HEAP,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: MOST_MILLISECONDS,
  });
  let answer;
  child.once('message', (message) => {
    answer = message;
    child.kill();
  });
  child.send({ source, options }, () => {});
  await once(child, 'close');
  // With no answer, it ran out of memory or of time.
  return answer ?? { refusal: { code: 'list_too_large' } };
}

/**
 * `parseList` in a process that ends with it, so that a large or hostile file stalls no other request
 * and the spreadsheet libraries take no memory between imports.
 */
export async function readList(source, options) {
  const { list, refusal, fault } = await heavyWork(() => readInProcess(source, options));
  if (fault) throw fault;
  if (refusal) throw new Refusal(refusal.code, refusal.details);
  return list;
}
