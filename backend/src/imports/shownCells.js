// A worksheet as Excel shows it.
import { colToLetter, formatValue } from 'hucre';

// Thousands separators and exponents would only garble a code that the cell holds intact.
const GARBLING_FORMAT = /,|e[+-]|general/i;

function textOf(value, format = 'General') {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  // The door code 0471 is the number 471 with the format 0000. Excel shows 15 digits at most.
  return GARBLING_FORMAT.test(format) ? String(Number(value.toPrecision(15))) : formatValue(value, format);
}

/** Where only a part is struck through, as an old date beside the new one, the rest is the cell. */
function readCell({ rows, cells }, row, column) {
  const { style, richText = [] } = cells?.get(`${row},${column}`) ?? {};
  const isStruck = ({ font = style?.font } = {}) => Boolean(font?.strikethrough);
  const standing = richText.map((run) => (isStruck(run) ? '' : run.text)).join('');
  if (standing.trim()) return { text: standing, isStruck: false };
  return { text: textOf(rows[row][column], style?.numFmt), isStruck: isStruck() || richText.some(isStruck) };
}

/** For each cell under a merge's first shown column, the cell that holds its value. */
function mergeOrigins({ rows, merges = [] }, shownColumns) {
  const origins = new Map();
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const column = shownColumns.find((index) => index >= startCol && index <= endCol);
    for (let row = startRow; row <= endRow && rows[row]; row += 1) {
      origins.set(`${row},${column}`, [startRow, startCol]);
    }
  }
  return origins;
}

/**
 * The `table` of texts, without hidden columns and with hidden lines left empty. `struck` holds, by line, the
 * indexes of the cells that are struck through.
 */
export function shownCells(sheet) {
  const { rows, rowDefs, columns = [] } = sheet;
  const isHidden = ({ hidden, width, height } = {}) => hidden || width === 0 || height === 0;
  const allColumns = [...(rows[0] ?? []).keys()];
  const shownColumns = allColumns.filter((index) => !isHidden(columns[index]));
  const origins = mergeOrigins(sheet, shownColumns);
  const hiddenLines = [];
  const struck = new Map();

  const table = rows.map((values, row) => {
    if (!values.some(Boolean)) return [];
    if (isHidden(rowDefs?.get(row))) {
      hiddenLines.push(row + 1);
      return [];
    }
    const cells = shownColumns.map((column) =>
      readCell(sheet, ...(origins.get(`${row},${column}`) ?? [row, column])),
    );
    struck.set(
      row + 1,
      cells.flatMap(({ text, isStruck }, index) => (text && isStruck ? [index] : [])),
    );
    return cells.map(({ text }) => text);
  });

  const hiddenColumns = allColumns
    .filter((index) => isHidden(columns[index]) && rows.some((values) => values[index]))
    .map((index) => colToLetter(index));
  return { table, struck, hiddenLines, hiddenColumns };
}
