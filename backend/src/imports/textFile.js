import { isUtf8 } from 'node:buffer';
import { isDeepStrictEqual } from 'node:util';
import { CODE_PAGES } from '@tenant-housing/common/rules/inputs/imports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
// Node 20's TextDecoder reads Windows-1252 as Latin-1, which loses Š, ž and ’.
import iconv from 'iconv-lite';
import { attempt, ListRefusal } from './ListRefusal.js';
import { readTextTable } from './textTable.js';
import { understand } from './understand.js';

function readAs(encoding, bytes, options) {
  const text = iconv.decode(bytes, encoding);
  if (text.includes('\0')) throw new ListRefusal('unreadable_list');
  return understand({ table: readTextTable(text) }, options);
}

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
  if (bytes.includes(0)) return readAs('utf-16', bytes, options);
  if (isUtf8(bytes)) return readAs('utf-8', bytes, options);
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
