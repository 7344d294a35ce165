import { readXlsx } from 'hucre/xlsx';

/** A downloaded workbook: for each sheet's name, its rows keyed by heading. A date is a Date, and a blank is null. */
export async function readSheets(bytes) {
  const { sheets } = await readXlsx(bytes);
  const keyed = ([headings, ...rows]) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index] ?? null])));
  return Object.fromEntries(sheets.map(({ name, rows }) => [name, keyed(rows)]));
}
