import { LIMITS } from '@tenant-housing/common/rules/limits';
import { findColumns, NAME_FIELDS } from './columns.js';
import { createDateReader, datesIn } from './dates.js';
import { isTotal } from './headings.js';
import { languageOf } from './languages.js';
import { ListRefusal } from './ListRefusal.js';
import { addressOf, hasAddress, isFullName, looksLikeName, nameOf } from './people.js';

// Titles, headers and totals on top of the most rows that a list may have.
const MOST_LINES = LIMITS.importRows * 1.5;
export const MOST_COLUMNS = 200;

const ROOM_FIELDS = ['property', 'city', 'room', 'doorCode', 'company'];

const KINDS = {
  crew: {
    // A file with nothing but words in it is more likely notes than names.
    isList: ({ indexes, hasHeader }, isPasted) =>
      'email' in indexes ||
      (NAME_FIELDS.some((field) => field in indexes) && (hasHeader || isPasted || hasDates(indexes))),
    refusal: 'no_addresses',
    isEntry: ({ name, email, phone, room, start }, { indexes, hasHeader }) =>
      email ||
      (name && (phone || room)) ||
      ((name || phone) && start && hasDates(indexes)) ||
      (hasHeader && !('email' in indexes) ? looksLikeName(name) : isFullName(name)),
  },
  rooms: {
    isList: ({ indexes }) => 'property' in indexes && 'room' in indexes,
    refusal: 'no_room_columns',
    isEntry: ({ room, doorCode, email }) => room || doorCode || email,
  },
};

const hasDates = (indexes) => ['start', 'end', 'period'].some((field) => field in indexes);

// What Excel shows for a failed formula, in the six languages, and for a column that is too narrow.
const FORMULA_ERROR = /^#(N\/[AD]|I\/T|NV|#{2,}|\p{Lu}[\p{Lu}/0]{2,}[!?])$/u;

const clean = (cell) =>
  cell
    .slice(0, LIMITS.importCell)
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(?!\u200d)\p{Cf}/gu, '')
    .trim()
    // Ways to keep Excel from reading a cell as a number, and to say that there is nothing.
    .replace(/^="(.*)"$|^'(.*?)'?$|^(?:[-–—]+|n\/a|null)$/i, '$1$2')
    .normalize('NFC')
    .replace(FORMULA_ERROR, '');

// A formula that points at an empty cell shows zero, which as a date is day 0 of 1900.
const isNothing = (cell) =>
  /^(0([., ]0+)?|1899-12-3[01]|1900-01-00|(0?0\W0?1|0?1\W0?0)\W(19)?00|30\W12\W1899)?$/.test(cell);

function filledRows(table) {
  const rows = [];
  for (const [index, written] of table.entries()) {
    if (written.every((cell) => isNothing(cell.trim()))) continue;
    if (rows.length > MOST_LINES) throw new ListRefusal('too_many_rows');
    rows.push({ line: index + 1, cells: written.slice(0, MOST_COLUMNS).map(clean) });
  }
  return rows.filter(({ cells }) => !cells.every(isNothing));
}

const periodIn = (cells) => {
  const dates = cells.flatMap(datesIn).map(({ written }) => written);
  return dates.length === 2 ? dates : [];
};

function valuesOf(cells, indexes, leftOut) {
  const isKept = ([field, cell]) => !leftOut.includes(field) && (field === 'room' || !isNothing(cell));
  const values = Object.entries(indexes).map(([field, index]) => [field, cells[index] ?? '']);
  return Object.fromEntries(values.filter(isKept));
}

/** A struck name takes its person out, and a struck room its whole row. Any other struck cell is only empty. */
function readStrokes(struckIndexes, indexes, kind) {
  const all = Object.keys(indexes);
  const fields = all.filter((field) => struckIndexes.includes(indexes[field]));
  const naming = all.filter((field) => NAME_FIELDS.includes(field));
  const isPersonStruck = (naming.length > 0 ? naming : ['email']).some((field) => fields.includes(field));
  if (kind === 'crew' ? isPersonStruck : fields.includes('room')) return { isStruck: true, leftOut: [] };
  const occupant = isPersonStruck ? all.filter((field) => !ROOM_FIELDS.includes(field)) : [];
  return { isStruck: false, leftOut: [...fields, ...occupant] };
}

/** "Night shift", merged across the list, is no person. */
function isBanner(cells, coveredIndexes, indexes) {
  const isCovered = ([field, index]) => !NAME_FIELDS.includes(field) && coveredIndexes.includes(index);
  return cells.filter(Boolean).length === 1 && Object.entries(indexes).some(isCovered);
}

/** Both days may share a cell: in a column of their own, or merged across From and To. */
function datesOf({ start, end, period }, listPeriod) {
  const [from, to] = start && !end ? periodIn([start]) : [];
  const [first, last] = period ? periodIn([period]) : listPeriod;
  return { start: from ?? start ?? first ?? period ?? '', end: to ?? end ?? last ?? '' };
}

function toEntry(line, values, listPeriod) {
  const { email = '', language = '' } = values;
  return {
    line,
    name: nameOf(values).slice(0, LIMITS.importCell),
    email: addressOf(email).slice(0, LIMITS.importCell),
    language: languageOf(language) ?? language,
    ...datesOf(values, listPeriod),
    ...Object.fromEntries(['phone', 'project', ...ROOM_FIELDS].map((field) => [field, values[field] ?? ''])),
  };
}

const propertiesIn = (rows, { indexes, above }) =>
  rows
    .filter(({ line }) => line > above.at(-1).line)
    .map(({ line, cells }) => toEntry(line, valuesOf(cells.map(clean), indexes, []), []))
    .filter(({ property }) => property);

/** A property is often written once, on its first room or on a line of its own, which a filter may hide. */
function fillPropertiesDown(entries) {
  entries.sort((one, other) => one.line - other.line);
  entries.forEach((entry, index) => {
    const above = entries[index - 1];
    if (!above || (entry.property && entry.property !== above.property)) return;
    entry.property = above.property;
    entry.city ||= above.city;
  });
}

/**
 * Turns a sheet's `table` into the rows of a `crew` or `rooms` list, with every field as text. What cannot be
 * understood stays as it was typed, so that its error can show it. `skippedLines` are hidden, struck through or
 * hold no person or room, and the columns under `guessedHeadings` were known only by what they hold.
 */
export function understand(
  { table, isPasted, struck, covered, hiddenRows = [], hiddenColumns = [] },
  { kind, dateOrder },
) {
  const { isList, refusal, isEntry } = KINDS[kind];
  const lines = filledRows(table);
  const columns = findColumns(lines);
  const { indexes, guessedHeadings, above, body, isHeaderAgain } = columns;
  if (!isList(columns, isPasted)) throw new ListRefusal(refusal);

  const listPeriod =
    hasDates(indexes) || kind === 'rooms' ? [] : periodIn(above.flatMap(({ cells }) => cells));
  const candidates = body
    .filter(({ cells }) => !isHeaderAgain(cells))
    .filter(({ cells }) => !isTotal(cells.find(Boolean)) || cells.some(hasAddress))
    .filter(({ line, cells }) => kind === 'rooms' || !isBanner(cells, covered?.get(line) ?? [], indexes))
    .map(({ line, cells }) => {
      const strokes = readStrokes(struck?.get(line) ?? [], indexes, kind);
      return { ...strokes, entry: toEntry(line, valuesOf(cells, indexes, strokes.leftOut), listPeriod) };
    });
  if (kind === 'rooms') {
    fillPropertiesDown([...candidates.map(({ entry }) => entry), ...propertiesIn(hiddenRows, columns)]);
  }

  const listed = candidates.filter(({ entry }) => isEntry(entry, columns));
  const entriesWhere = (test) => listed.filter(test).map(({ entry }) => entry);
  const rows = entriesWhere(({ isStruck }) => !isStruck);
  if (rows.length === 0) throw new ListRefusal('empty_list');
  if (rows.length > LIMITS.importRows) throw new ListRefusal('too_many_rows');

  // A phone number such as 20 30 40 50 is no evidence for the order of dates.
  const readDate = createDateReader(
    lines.flatMap(({ cells }) => cells.filter((_, index) => index !== indexes.phone)),
    dateOrder,
  );
  const hiddenLines = hiddenRows.map(({ line }) => line);
  const readLines = new Set(rows.map(({ line }) => line));
  const unread = (columns.hasHeader ? body : lines)
    .map(({ line }) => line)
    .filter((line) => !readLines.has(line));
  return {
    rows: rows.map((row) => ({
      ...row,
      start: readDate(row.start, row.line),
      end: readDate(row.end, row.line),
    })),
    sheet: null,
    guessedHeadings,
    skippedLines: [...unread, ...hiddenLines].sort((one, other) => one - other),
    hiddenLines,
    hiddenColumns,
    struckRows: entriesWhere(({ isStruck }) => isStruck).map(({ line, name, email, room }) => ({
      line,
      label: kind === 'rooms' ? room : name || email,
    })),
    partlyStruckLines: entriesWhere(({ leftOut }) => leftOut.length > 0).map(({ line }) => line),
  };
}
