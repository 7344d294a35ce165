import { ListRefusal } from './ListRefusal.js';
import { readTextTable } from './textTable.js';
import { understand } from './understand.js';

const isZip = (bytes) => bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));

/** Reads pasted text or a file. Each kind of source loads only its own libraries. */
export async function parseList(source, options) {
  if (source.length === 0) throw new ListRefusal('empty_list');
  if (typeof source === 'string')
    return understand({ table: readTextTable(source), isPasted: true }, options);
  const bytes = Buffer.from(source);
  if (isZip(bytes)) return (await import('./workbook.js')).readWorkbook(bytes, options);
  return (await import('./textFile.js')).readTextFile(bytes, options);
}
