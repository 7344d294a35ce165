import { isUtf8 } from 'node:buffer';
import { isDeepStrictEqual } from 'node:util';
import { CODE_PAGES } from '@tenant-housing/common/rules/inputs/imports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
// Node 20's TextDecoder reads Windows-1252 as Latin-1, which loses Š, ž and ’.
import iconv from 'iconv-lite';
import { attempt, ListRefusal } from './ListRefusal.js';
import { readTextTable } from './textTable.js';
import { understand } from './understand.js';

const readAs = (encoding, bytes, options) =>
  understand({ table: readTextTable(iconv.decode(bytes, encoding)) }, options);

// A byte order mark, or the empty half of the first letter.
const isUtf16 = (bytes) => bytes.subarray(0, 2).some((byte) => byte === 0xff || byte === 0);

/** The same name as each code page spells it, or else the first other cell that they spell differently. */
function samplesOf(readings, bytes) {
  function firstDifference([western = [], eastern = []]) {
    const index = western.findIndex((value, at) => eastern[at] && value !== eastern[at]);
    return index < 0 ? undefined : [western[index], eastern[index]];
  }
  const cellsIn = (encoding) => iconv.decode(bytes, encoding).split(/[\t;,|"\r\n]+/);
  return (
    firstDifference(readings.map(({ list }) => list?.rows.map(({ name }) => name))) ??
    firstDifference(CODE_PAGES.map(cellsIn))
  );
}

/** Nothing in a Windows file says which code page it has. Where that matters, `encodings` asks the user. */
export function readTextFile(bytes, options) {
  if (isUtf16(bytes)) return readAs('utf-16', bytes, options);
  if (isUtf8(bytes)) return readAs('utf-8', bytes, options);
  // No text has this byte, but an XLS file and a workbook with a password do.
  if (bytes.includes(0)) throw new ListRefusal('unreadable_list');
  if (options.encoding) return readAs(options.encoding, bytes, options);

  const readings = CODE_PAGES.map((encoding) => attempt(() => readAs(encoding, bytes, options)));
  const [western, eastern] = readings;
  const list = western.list ?? eastern.list;
  if (!list) throw (readings.find(({ refusal }) => refusal.details) ?? western).refusal;
  if (isDeepStrictEqual(western.list?.rows, eastern.list?.rows)) return list;
  const encodings = samplesOf(readings, bytes).map((sample, index) => ({
    encoding: CODE_PAGES[index],
    sample: sample.slice(0, LIMITS.name),
  }));
  return { ...list, encodings };
}
