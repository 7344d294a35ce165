import { readList } from '../../imports/readList.js';

/** Reads a file or pasted text, and hands its rows to the `preview` of its kind of list. */
export async function previewSource(call, source, { kind, dateOrder, ...options }, preview) {
  const { rows, ...origin } = await readList(source, { kind, dateOrder });
  return { ...origin, ...(await preview(call, { ...options, rows })) };
}
