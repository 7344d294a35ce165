import { ListRefusal } from './ListRefusal.js';
import { readTextTable } from './textTable.js';
import { understand } from './understand.js';

const isZip = (bytes) => bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));

// Each kind of source loads only its own libraries.
async function readSheets(source) {
  try {
    if (typeof source === 'string') return [{ table: readTextTable(source) }];
    const bytes = Buffer.from(source);
    if (isZip(bytes)) return await (await import('./workbook.js')).readWorkbook(bytes);
    return [{ table: readTextTable((await import('./decode.js')).decode(bytes)) }];
  } catch (error) {
    throw error instanceof ListRefusal ? error : new ListRefusal('unreadable_list');
  }
}

const HOLDS_NO_LIST = ['no_addresses', 'no_room_columns', 'empty_list'];

/** Reads pasted text, or the first sheet of a file that holds a list. `sheet` names it among others. */
export async function parseList(source, options) {
  if (source.length === 0) throw new ListRefusal('empty_list');
  const sheets = await readSheets(source);
  let firstRefusal;
  for (const { name, table } of sheets) {
    try {
      return { ...understand(table, options), sheet: sheets.length > 1 ? name : null };
    } catch (error) {
      if (!HOLDS_NO_LIST.includes(error.code)) throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal ?? new ListRefusal('empty_list');
}
