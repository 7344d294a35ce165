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

/** Down a merge's first shown column, the cell that holds its value; along the rest of its first row, null. */
function mergeOrigins({ rows, merges = [] }, shownColumns) {
  const origins = new Map();
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const [column, ...others] = shownColumns.filter((index) => index >= startCol && index <= endCol);
    for (let row = startRow; row <= endRow && rows[row]; row += 1) {
      origins.set(`${row},${column}`, [startRow, startCol]);
    }
    for (const other of others) origins.set(`${startRow},${other}`, null);
  }
  return origins;
}

/**
 * The `table` of texts, without hidden columns and with hidden lines left empty: those are `hiddenRows`. By line,
 * `struck` holds the indexes of the cells that are struck through, and `covered` those under the cell to their left.
 */
export function shownCells(sheet) {
  const { rows, rowDefs, columns = [] } = sheet;
  const isHidden = ({ hidden, width, height } = {}) => hidden || width === 0 || height === 0;
  const allColumns = [...(rows[0] ?? []).keys()];
  const shownColumns = allColumns.filter((index) => !isHidden(columns[index]));
  const origins = mergeOrigins(sheet, shownColumns);
  const hiddenRows = [];
  const struck = new Map();
  const covered = new Map();

  const table = rows.map((values, row) => {
    if (!values.some(Boolean)) return [];
    const line = row + 1;
    const cells = shownColumns.map((column) =>
      readCell(sheet, ...(origins.get(`${row},${column}`) ?? [row, column])),
    );
    const texts = cells.map(({ text }) => text);
    if (isHidden(rowDefs?.get(row))) {
      hiddenRows.push({ line, cells: texts });
      return [];
    }
    const indexesWhere = (test) => [...cells.keys()].filter(test);
    struck.set(
      line,
      indexesWhere((index) => texts[index] && cells[index].isStruck),
    );
    covered.set(
      line,
      indexesWhere((index) => origins.get(`${row},${shownColumns[index]}`) === null),
    );
    return texts;
  });

  const hiddenColumns = allColumns
    .filter((index) => isHidden(columns[index]) && rows.some((values) => values[index]))
    .map((index) => colToLetter(index));
  return { table, struck, covered, hiddenRows, hiddenColumns };
}
