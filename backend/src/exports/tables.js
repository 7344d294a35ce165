// A table is `{ name, columns, pages }`, which csv.js and xlsx.js both write. A column is `{ heading, type, cellOf }`,
// and `pages` is an iterable of lists of records.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { wordErasedNames } from '../erasedName.js';
import { maskForReader } from '../policies/masking/maskCodes.js';

/** `source` is a field of the record, or a function of it. */
const columnOf = (type) => (heading, source) => ({
  heading,
  type,
  cellOf: typeof source === 'function' ? source : (record) => record[source],
});

export const textColumn = columnOf('text');
export const numberColumn = columnOf('number');
/** For values as `YYYY-MM-DD`. */
export const dateColumn = columnOf('date');
/** For values as `YYYY-MM-DD HH:MM`. */
export const timeColumn = columnOf('time');

/** Every page of a list, as the caller may read it. `recordsOf(item)` gives a record for each of an item's rows. */
export async function* pagesOf(call, list, filters, recordsOf = (item) => [item]) {
  let after;
  do {
    const page = await maskForReader(call, await list(call, { ...filters, limit: LIMITS.page, after }));
    yield (await wordErasedNames(page.items, call.user.language)).flatMap(recordsOf);
    after = page.next;
  } while (after);
}

/** The table's rows, each a list of values, in small batches. */
export async function* rowBatches({ columns, pages }) {
  for await (const records of pages) {
    for (let start = 0; start < records.length; start += LIMITS.page) {
      const batch = records.slice(start, start + LIMITS.page);
      yield batch.map((record) => columns.map(({ cellOf }) => cellOf(record)));
      // SQLite answers without leaving the event loop, so a long export would hold up every other request.
      await yieldToOthers();
    }
  }
}
