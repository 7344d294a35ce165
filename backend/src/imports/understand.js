import { LIMITS } from '@tenant-housing/common/rules/limits';
import { findColumns, headingCount } from './columns.js';
import { createDateReader, datesIn } from './dates.js';
import { isTotal } from './headings.js';
import { languageOf } from './languages.js';
import { ListRefusal } from './ListRefusal.js';
import { addressOf, hasAddress, looksLikeName, nameOf } from './people.js';

// Titles, headers and totals on top of the most rows that a list may have.
const MOST_LINES = LIMITS.importRows * 1.5;
const MOST_COLUMNS = 200;

const KINDS = {
  crew: {
    needs: ['email'],
    refusal: 'no_addresses',
    isEntry: ({ name, email, start }) =>
      email || (name && start) || (looksLikeName(name) && name.includes(' ')),
  },
  rooms: {
    needs: ['property', 'room'],
    refusal: 'no_room_columns',
    isEntry: ({ room, doorCode, email }) => room || doorCode || email,
  },
};

const clean = (cell) =>
  cell
    .slice(0, LIMITS.importCell)
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(?!\u200d)\p{Cf}/gu, '')
    .trim()
    // Ways to keep Excel from reading a cell as a number, and to say that there is nothing.
    .replace(/^="(.*)"$|^'(.*?)'?$|^(?:[-–—]+|n\/a|#n\/a|null)$/i, '$1$2')
    .normalize('NFC');

function filledRows(table) {
  const rows = [];
  for (const [index, cells] of table.entries()) {
    if (!cells.some((cell) => cell.trim())) continue;
    if (rows.length > MOST_LINES) throw new ListRefusal('too_many_rows');
    rows.push({ line: index + 1, cells: cells.slice(0, MOST_COLUMNS).map(clean) });
  }
  return rows.filter(({ cells }) => cells.some(Boolean));
}

const periodIn = (cells) => {
  const dates = cells.flatMap(datesIn).map(({ written }) => written);
  return dates.length === 2 ? dates : [];
};

function toEntry({ line, cells }, indexes, listPeriod) {
  const values = Object.fromEntries(
    Object.entries(indexes).map(([field, index]) => [field, cells[index] ?? '']),
  );
  const [start = '', end = ''] = values.period ? periodIn([values.period]) : listPeriod;
  const {
    email = '',
    language = '',
    property = '',
    city = '',
    room = '',
    doorCode = '',
    company = '',
  } = values;
  return {
    line,
    name: nameOf(values).slice(0, LIMITS.importCell),
    email: addressOf(email),
    language: languageOf(language) ?? language,
    start: values.start || start || (values.period ?? ''),
    end: values.end || end,
    property,
    city,
    room,
    doorCode,
    company,
  };
}

/** A property is often written once, on its first room or on a line of its own. */
function fillPropertiesDown(entries) {
  entries.forEach((entry, index) => {
    const above = entries[index - 1];
    if (!above || (entry.property && entry.property !== above.property)) return;
    entry.property = above.property;
    entry.city ||= above.city;
  });
}

/**
 * Turns a table into the rows of a `crew` or `rooms` list, with every field as text. What cannot be
 * understood stays as it was typed, so that its error can show it. `skippedLines` held no person or room,
 * and the columns under `guessedHeadings` were known only by what they hold.
 */
export function understand(table, { kind, dateOrder }) {
  const { needs, refusal, isEntry } = KINDS[kind];
  const lines = filledRows(table);
  const { indexes, guessedHeadings, above, body } = findColumns(lines);
  if (!needs.every((field) => field in indexes)) throw new ListRefusal(refusal);

  const hasDates = ['start', 'end', 'period'].some((field) => field in indexes);
  const listPeriod = hasDates || kind === 'rooms' ? [] : periodIn(above.flatMap(({ cells }) => cells));
  const entries = body
    .filter(({ cells }) => headingCount(cells) < 2)
    .filter(({ cells }) => !isTotal(cells.find(Boolean)) || cells.some(hasAddress))
    .map((row) => toEntry(row, indexes, listPeriod));
  if (kind === 'rooms') fillPropertiesDown(entries);

  const rows = entries.filter((entry) => isEntry({ ...entry, start: hasDates && entry.start }));
  if (rows.length === 0) throw new ListRefusal('empty_list');
  if (rows.length > LIMITS.importRows) throw new ListRefusal('too_many_rows');

  const readDate = createDateReader(
    lines.flatMap(({ cells }) => cells),
    dateOrder,
  );
  const readLines = new Set(rows.map(({ line }) => line));
  return {
    rows: rows.map((row) => ({
      ...row,
      start: readDate(row.start, row.line),
      end: readDate(row.end, row.line),
    })),
    guessedHeadings,
    skippedLines: body.map(({ line }) => line).filter((line) => !readLines.has(line)),
  };
}
