import { LIMITS } from '@tenant-housing/common/rules/limits';
import { unzipSync, zipSync } from 'fflate';
import { colToLetter, readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { ListRefusal } from './ListRefusal.js';
import { shownCells } from './shownCells.js';
import { MOST_COLUMNS, understand } from './understand.js';

// A filter may show a short list out of a long one.
const MOST_SHEET_ROWS = 5000;
const NO_SHEET = Symbol('no sheet');
const HOLDS_NO_LIST = ['no_addresses', 'no_room_columns', 'empty_list', 'unreadable_list'];

/** The workbook's XML alone, held to the limit: the library would unpack 2 GB, and every picture. */
async function repack(bytes) {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > LIMITS.importUnpackedBytes) throw new ListRefusal('list_too_large');
      return /\.(xml|rels)$/.test(name);
    },
  });
  return zipSync(files, { level: 0 });
}

function refuseUnreadable(error) {
  throw error instanceof ListRefusal ? error : new ListRefusal('unreadable_list');
}

/** All `tabs`, and the cells of one `sheet`: the one with this name, or else the first that is shown. */
async function openAt(file, wanted) {
  const tabs = [];
  function isWanted({ name, hidden, veryHidden }) {
    tabs.push({ name, isHidden: hidden || veryHidden });
    return name === (wanted || tabs.find(({ isHidden }) => !isHidden)?.name);
  }
  const area = { maxRows: MOST_SHEET_ROWS, range: `A1:${colToLetter(MOST_COLUMNS - 1)}1048576` };
  const { sheets, activeSheet = 0 } = await readXlsx(file, { sheets: isWanted, readStyles: true, ...area });
  return { tabs: tabs.map((tab, index) => ({ ...tab, wasOpen: index === activeSheet })), sheet: sheets[0] };
}

const isFilled = (value) => (value instanceof Date ? value > 0 : value);

/** Borders and spare formulas can run on for a million rows, so the rest is only streamed, to see that it is empty. */
async function readSheet(file, name, opened) {
  const { sheet } = opened.sheet?.name === name ? opened : await openAt(file, name);
  if (sheet.rows.length < MOST_SHEET_ROWS) return sheet;
  for await (const { index, values } of streamXlsxRows(file, { sheet: name })) {
    if (index >= sheet.rows.length && values.some(isFilled)) throw new ListRefusal('too_many_rows');
  }
  return sheet;
}

const namesOf = (tabs) => tabs.map(({ name }) => name);

/** The list on `options.sheet`, else on the sheet that was open at saving, else on the first that holds one. */
export async function readWorkbook(bytes, options) {
  const file = await repack(bytes).catch(refuseUnreadable);
  // The first tab may be a chart, which has no cells to read.
  const opened = await openAt(file, options.sheet)
    .catch(() => openAt(file, NO_SHEET))
    .catch(refuseUnreadable);
  const { tabs } = opened;
  const shown = tabs.filter(({ isHidden }) => !isHidden);
  const sheets = namesOf(shown);
  const hiddenSheets = namesOf(tabs.filter(({ isHidden }) => isHidden));
  if (options.sheet && !sheets.includes(options.sheet)) throw new ListRefusal('unknown_sheet', { sheets });

  const openFirst = shown.toSorted((one, other) => other.wasOpen - one.wasOpen);
  let firstRefusal;
  for (const sheet of options.sheet ? [options.sheet] : namesOf(openFirst)) {
    try {
      const list = understand(
        shownCells(await readSheet(file, sheet, opened).catch(refuseUnreadable)),
        options,
      );
      return { ...list, sheet: tabs.length > 1 ? sheet : null, sheets, hiddenSheets };
    } catch (error) {
      // The other sheets are offered with a refusal too.
      error.details = { ...error.details, sheet, sheets };
      if (!HOLDS_NO_LIST.includes(error.code)) throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal ?? new ListRefusal('empty_list');
}
