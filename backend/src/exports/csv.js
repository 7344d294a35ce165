import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { rowBatches } from './tables.js';

export const CSV_TYPE = 'text/csv; charset=utf-8';

// Excel splits by the list separator of its region, and reads UTF-8 only after a byte order mark.
const optionsFor = (language) => ({
  delimiter: language === 'en' ? ',' : ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
});

export function csvStream(table, language) {
  const options = optionsFor(language);
  async function* chunks() {
    yield stringify([table.columns.map(({ heading }) => heading)], { ...options, bom: true });
    for await (const rows of rowBatches(table)) yield stringify(rows, options);
  }
  return Readable.from(chunks(), { objectMode: false });
}
