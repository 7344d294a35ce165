// One table as the XML of a worksheet, and the styles that its cells refer to.
import { DAY } from '@tenant-housing/common/rules/dates';
import { rowBatches } from './tables.js';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

const EXCEL_EPOCH = Date.parse('1899-12-30');
const ROWS_MEASURED = 1000;
const WIDEST_COLUMN = 60;

// Excel's built-in formats, which show dates as the reader's region writes them.
const NUMBER_FORMATS = { text: 49, number: 1, date: 14, time: 22 };
const STYLE_ORDER = ['plain', 'heading', ...Object.keys(NUMBER_FORMATS)];

const font = (weight = '') => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern, colour = '') =>
  `<fill><patternFill patternType="${pattern}">${colour}</patternFill></fill>`;
const formatted = (id) =>
  `<xf numFmtId="${id}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`;

export const STYLES = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <fonts count="2">${font()}${font('<b/>')}</fonts>
  <fills count="3">${fill('none')}${fill('gray125')}${fill('solid', '<fgColor rgb="FFDCFCE7"/>')}</fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="${STYLE_ORDER.length}">
    ${formatted(0)}
    <xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
    ${Object.values(NUMBER_FORMATS).map(formatted).join('')}
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** A workbook spells what XML cannot hold as `_x0000_`, so text that looks like that is escaped too. */
export const xmlText = (text) =>
  text
    .replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`)
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi,
      (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

const serialOf = (instant) => (Date.parse(instant) - EXCEL_EPOCH) / DAY;

const AS_NUMBER = {
  number: Number,
  date: serialOf,
  time: (time) => serialOf(`${time.replace(' ', 'T')}Z`),
};

const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function cellXml(value, type, reference) {
  if ((value ?? '') === '') return '';
  const opening = `<c r="${reference}" s="${STYLE_ORDER.indexOf(type)}"`;
  return type in AS_NUMBER
    ? `${opening}><v>${AS_NUMBER[type](value)}</v></c>`
    : `${opening} t="inlineStr"><is><t xml:space="preserve">${xmlText(value)}</t></is></c>`;
}

function rowXml(values, types, number) {
  const cells = values.map((value, index) => cellXml(value, types[index], columnName(index) + number));
  return `<row r="${number}">${cells.join('')}</row>`;
}

function widthsXml(rows) {
  const columns = rows[0].map((_, index) => {
    const longest = Math.max(...rows.map((row) => String(row[index] ?? '').length));
    const width = Math.min(Math.max(longest, 'YYYY-MM-DD'.length) + 3, WIDEST_COLUMN);
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  return `<cols>${columns.join('')}</cols>`;
}

const FROZEN_HEADER = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';

export async function* worksheetXml(table) {
  const headings = table.columns.map(({ heading }) => heading);
  const types = table.columns.map(({ type }) => type);
  let written = 0;
  const rowsXml = (rows, cellTypes) => rows.map((row) => rowXml(row, cellTypes, ++written)).join('');

  // Widths come before the rows, so the first rows stand for all. A time that does not fit would show as ####.
  const batches = rowBatches(table);
  const first = [];
  while (first.flat().length < ROWS_MEASURED) {
    const { value, done } = await batches.next();
    if (done) break;
    first.push(value);
  }
  const widestTimes = types.map((type) => (type === 'time' ? 'YYYY-MM-DD HH:MM' : ''));

  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`;
  yield `<sheetViews><sheetView workbookViewId="0">${FROZEN_HEADER}</sheetView></sheetViews>`;
  yield `${widthsXml([headings, widestTimes, ...first.flat()])}<sheetData>`;
  yield rowsXml([headings], Array(headings.length).fill('heading'));
  for (const rows of first) yield rowsXml(rows, types);
  for await (const rows of batches) yield rowsXml(rows, types);
  yield '</sheetData></worksheet>';
}
