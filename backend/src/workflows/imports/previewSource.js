import { readList } from '../../imports/readList.js';

const awaitingSpelling = (row) => ({
  ...row,
  action: null,
  errors: [{ line: row.line, field: 'name', code: 'choose_spelling' }, ...row.errors],
});

/** Reads a file or pasted text, and hands its rows to the `preview` of its kind of list. */
export async function previewSource(call, source, { kind, dateOrder, sheet, encoding, ...options }, preview) {
  const { rows, ...origin } = await readList(source, { kind, dateOrder, sheet, encoding });
  const shown = await preview(call, { ...options, rows });
  return { ...origin, ...shown, rows: origin.encodings ? shown.rows.map(awaitingSpelling) : shown.rows };
}
