import { strToU8, zipSync } from 'fflate';

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
  <fonts><font/><font><strike/></font></fonts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/><xf numFmtId="0" fontId="1"/>
  <xf numFmtId="2"/><xf numFmtId="3"/></cellXfs></styleSheet>`;

/** A number that Excel shows with the format `0000`. */
export const fourDigits = (number) => ({ style: 1, number });
export const excelDate = (date) => ({ style: 2, number: Date.parse(date) / 86_400_000 + 25_569 });
export const struck = (text) => ({ style: 3, runs: `<t>${text}</t>` });
export const twoDecimals = (number) => ({ style: 4, number });
export const withThousands = (number) => ({ style: 5, number });
export const corrected = (old, text) => ({
  runs: `<r><rPr><strike/></rPr><t>${old}</t></r><r><t>${text}</t></r>`,
});

function cellXml(value, address) {
  const { style = 0, number = value, runs = typeof value === 'string' && `<t>${value}</t>` } = value;
  const start = `<c r="${address}" s="${style}"`;
  return runs ? `${start} t="inlineStr"><is>${runs}</is></c>` : `${start}><v>${number}</v></c>`;
}

function sheetXml({ rows, hiddenLines = [], hiddenColumns = [], merges = [] }) {
  const body = rows.map((values, index) => {
    const line = index + 1;
    const cells = values.map((value, column) => cellXml(value, `${String.fromCharCode(65 + column)}${line}`));
    return `<row r="${line}"${hiddenLines.includes(line) ? ' hidden="1"' : ''}>${cells.join('')}</row>`;
  });
  const columns = hiddenColumns.map((number) => `<col min="${number}" max="${number}" hidden="1"/>`);
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet><cols>${columns.join('')}</cols><sheetData>${body.join('')}</sheetData>
    <mergeCells>${merged.join('')}</mergeCells></worksheet>`;
}

const relationships = (targets) =>
  `<Relationships>${targets
    .map(
      ([type, target], index) =>
        `<Relationship Id="r${index}" Type="${RELATION}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

/** An XLSX file from `{ sheetName: rows }`. A sheet may also be `{ rows, hiddenLines, hiddenColumns, merges }`. */
export function workbook(sheets, { openTab = 0 } = {}) {
  const names = Object.keys(sheets);
  const listed = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const files = {
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><bookViews><workbookView activeTab="${openTab}"/></bookViews>
      <sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ...names.map((_, index) => ['worksheet', `worksheets/${index}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': STYLES,
  };
  for (const [index, sheet] of Object.values(sheets).entries()) {
    files[`xl/worksheets/${index}.xml`] = sheetXml(Array.isArray(sheet) ? { rows: sheet } : sheet);
  }
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
