import { once } from 'node:events';
import { ListRefusal } from './ListRefusal.js';
import { parseList } from './parseList.js';

const [{ source, options }] = await once(process, 'message');

try {
  process.send({ list: await parseList(source, options) });
} catch (error) {
  process.send(
    error instanceof ListRefusal
      ? { refusal: { code: error.code, details: error.details } }
      : { fault: error },
  );
}
