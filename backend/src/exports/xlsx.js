// Written here because the workbook library streams only a single sheet, and holds several in memory.
import { SPREADSHEET_NAMESPACE, STYLES, worksheetXml, xmlText } from './worksheet.js';
import { zipStream } from './zip.js';

const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const XLSX_TYPE = `${SPREADSHEET}.sheet`;

const each = (items, xmlOf) => items.map((item, index) => xmlOf(item, index + 1)).join('');

const contentTypesXml = (parts) => `<Types xmlns="${PACKAGE}/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${SPREADSHEET}.sheet.main+xml"/>
  ${each(parts, ({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET}.${kind}+xml"/>`)}
</Types>`;

const relationsXml = (parts) => `<Relationships xmlns="${PACKAGE}/relationships">
  ${each(parts, ({ path, kind }, id) => `<Relationship Id="rId${id}" Type="${RELATIONS}/${kind}" Target="${path}"/>`)}
</Relationships>`;

const workbookXml = (tables) => `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONS}">
  <bookViews><workbookView/></bookViews>
  <sheets>${each(tables, ({ name }, id) => `<sheet name="${xmlText(name)}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets>
</workbook>`;

function* filesOf(tables) {
  const sheets = tables.map((table, index) => ({
    table,
    kind: 'worksheet',
    path: `worksheets/sheet${index + 1}.xml`,
  }));
  const parts = [...sheets, { kind: 'styles', path: 'styles.xml' }];
  yield ['[Content_Types].xml', contentTypesXml(parts)];
  yield ['_rels/.rels', relationsXml([{ kind: 'officeDocument', path: 'xl/workbook.xml' }])];
  yield ['xl/workbook.xml', workbookXml(tables)];
  yield ['xl/_rels/workbook.xml.rels', relationsXml(parts)];
  yield ['xl/styles.xml', STYLES];
  for (const { path, table } of sheets.toReversed()) yield [`xl/${path}`, worksheetXml(table)];
}

/** A workbook with a sheet for each table. They are read last to first, so that a sheet can add up those behind it. */
export const xlsxStream = (tables) => zipStream(filesOf(tables), { compress: true });
