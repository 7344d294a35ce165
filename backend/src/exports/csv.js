import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { stringify } from 'csv-stringify/sync';
import { wordErasedNames } from '../erasedName.js';

export const CSV_TYPE = 'text/csv; charset=utf-8';

// Excel splits by the list separator of its region, and reads UTF-8 only after a byte order mark.
const optionsFor = (language) => ({
  delimiter: language === 'en' ? ',' : ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
});

/**
 * A paged list as a CSV stream, read a page at a time. `loadPage({ limit, after })` gives `{ items, next }`,
 * and `rowsOf(item)` gives an item's rows, each a list of cells.
 */
export function csvStream({ language, headings, loadPage, rowsOf }) {
  const options = optionsFor(language);
  async function* chunks() {
    yield stringify([headings], { ...options, bom: true });
    let after;
    do {
      const { items, next } = await loadPage({ limit: LIMITS.page, after });
      await wordErasedNames(items, language);
      if (items.length > 0) yield stringify(items.flatMap(rowsOf), options);
      after = next;
      // SQLite answers without leaving the event loop, so a long export would hold up every other request.
      await yieldToOthers();
    } while (after);
  }
  return Readable.from(chunks(), { objectMode: false });
}
