import { strToU8, zipSync } from 'fflate';

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>`;

/** A number that Excel shows with the format `0000`. */
export const fourDigits = (number) => ({ style: 1, number });
export const excelDate = (date) => ({ style: 2, number: Date.parse(date) / 86_400_000 + 25_569 });

function cellXml(value, address) {
  if (typeof value === 'string') return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}" s="${value.style ?? 0}"><v>${value.number ?? value}</v></c>`;
}

function sheetXml(rows) {
  const rowXml = (cells, index) =>
    cells.map((value, column) => cellXml(value, `${String.fromCharCode(65 + column)}${index + 1}`)).join('');
  const body = rows.map((cells, index) => `<row r="${index + 1}">${rowXml(cells, index)}</row>`).join('');
  return `<worksheet><sheetData>${body}</sheetData></worksheet>`;
}

/** An XLSX file from `{ sheetName: rows }`. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const listed = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const related = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATION}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${related.join('')}</Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(names.map((name, index) => [`xl/worksheets/${index}.xml`, sheetXml(sheets[name])])),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
