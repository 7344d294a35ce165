import { datesIn } from './dates.js';
import { fieldOfHeading } from './headings.js';
import { languageOf } from './languages.js';
import { hasAddress, isFullName, looksLikeName, looksLikePhone, withoutBullet } from './people.js';

const ROWS_TO_JUDGE_BY = 50;
export const NAME_FIELDS = ['name', 'surnameFirst', 'firstName', 'lastName'];

// An earlier year is a birthday.
const stayDatesIn = (cell) =>
  (looksLikePhone(cell) ? [] : datesIn(cell)).filter(({ year }) => year >= 2015 && year < 2060);
const isStayDate = (cell) => stayDatesIn(cell).length === 1;
const isPeriod = (cell) => stayDatesIn(cell).length === 2;
const startsWithWord = (cell) => /^\p{L}{2}[^@]*$/u.test(withoutBullet(cell));
const isRoomLabel = (cell) => /^(\p{L}+ )?\p{L}?[-.]?\d{1,4}([-.]?\p{L}|[-.]\d{1,3})?$/u.test(cell);

// "From" can head a column of home towns, and "Mail" one of ticks.
const FITS = { email: hasAddress, start: isStayDate, end: isStayDate, period: isPeriod };

const headingCount = (cells) =>
  cells.some(hasAddress) ? 0 : new Set(cells.map(fieldOfHeading).filter(Boolean)).size;

const isNameHeading = (cell) => NAME_FIELDS.includes(fieldOfHeading(cell)) && !/\d/.test(cell);

/** A person with no address can have cells that read as headings: the language da, room A, House 3. */
function isHeaderLike(cells, headings = []) {
  const name = cells[headings.findIndex(isNameHeading)];
  return (
    headingCount(cells) > 1 && (name ? fieldOfHeading(name) && !/\d/.test(name) : !cells.some(isStayDate))
  );
}

/** The row that names most columns, above the first person. */
function findHeader(rows) {
  let header;
  for (const row of rows.slice(0, ROWS_TO_JUDGE_BY)) {
    if (header && row.cells.some(hasAddress)) break;
    if (row.cells.some(isStayDate) && headingCount(row.cells) < 3 && !row.cells.some(isNameHeading)) continue;
    if (headingCount(row.cells) > (header ? headingCount(header.cells) : 1)) header = row;
  }
  if (!rows.some(({ cells }) => cells.some(hasAddress))) {
    header ??= rows.slice(0, ROWS_TO_JUDGE_BY).find(({ cells }) => cells.some(isNameHeading));
  }
  if (!header) return undefined;

  // "Stay" merged over "From" and "To" makes a header of two rows.
  const parts = rows.filter(
    ({ line, cells }) =>
      line === header.line || (Math.abs(line - header.line) === 1 && isHeaderLike(cells, header.cells)),
  );
  const width = Math.max(...parts.map(({ cells }) => cells.length));
  const lowest = (_, index) => parts.findLast(({ cells }) => cells[index])?.cells[index] ?? '';
  return { cells: Array.from({ length: width }, lowest), next: rows.indexOf(parts.at(-1)) + 1 };
}

function describeColumns(header, rows) {
  const sample = rows.slice(0, ROWS_TO_JUDGE_BY);
  const width = Math.max(header?.cells.length ?? 0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const values = sample.map(({ cells }) => cells[index]).filter(Boolean);
    const heading = header?.cells[index] ?? '';
    return {
      index,
      heading,
      field: fieldOfHeading(heading),
      variety: new Set(values).size,
      some: (test) => values.some(test),
      mostly: (test) => values.length > 0 && values.filter(test).length >= values.length / 2,
    };
  });
}

function byHeadings(columns) {
  const found = {};
  for (const column of columns.filter(({ field }) => field)) {
    const earlier = found[column.field];
    const fits = FITS[column.field];
    if (!earlier || (fits && !earlier.some(fits) && column.some(fits))) found[column.field] = column;
  }
  return found;
}

/** Fills in the fields that no heading named, from what the remaining columns hold. */
function addByContent(found, columns, header) {
  const spare = (test) =>
    columns.filter(
      (column) => !column.field && !Object.values(found).includes(column) && column.mostly(test),
    );

  // A foreman's address repeats down its column, and the crew's own do not.
  found.email ??= spare(hasAddress).sort((one, other) => other.variety - one.variety)[0];
  found.phone ??= spare(looksLikePhone).find(({ heading }) => !heading);
  found.language ??= spare(languageOf).at(-1);

  const missing = ['start', 'end'].filter((field) => !found[field]);
  const dates = spare(isStayDate);
  if (dates.length === missing.length) missing.forEach((field, index) => (found[field] = dates[index]));
  if (!found.start && !found.end) found.period ??= spare(isPeriod)[0];

  if (!found.email && !header) {
    Object.assign(found, nameColumns(spare((cell) => looksLikeName(withoutBullet(cell)))));
  } else if (found.email && !NAME_FIELDS.some((field) => found[field])) {
    // A trade or an employer repeats down its column, far more than given names do.
    const varied = (test) =>
      spare(test).filter(({ variety }) => variety > Math.min(found.email.variety / 2, 6));
    const names = varied(looksLikeName);
    Object.assign(found, nameColumns(names.length > 0 ? names : varied(startsWithWord)));
  }
  // To the left of the person, a short number is the row's own.
  const person = found.email ?? found.name;
  found.room ??= spare(isRoomLabel).find(({ heading, index }) => !heading && index > person?.index);
}

function nameColumns(columns) {
  const hasSpace = (cell) => cell.includes(' ');
  const [first, second] = columns;
  if (!first || first.mostly(hasSpace)) return { name: first };
  if (second?.index === first.index + 1) return { firstName: first, lastName: second };
  return { name: columns.find((column) => column.mostly(hasSpace)) ?? first };
}

/** With no header, a first person whose address is mistyped or missing must not pass for a title. */
function findFirstPerson(rows, indexes) {
  const isPerson = ({ cells }) =>
    cells.some(hasAddress) ||
    (/\w\.\w|@/.test(cells[indexes.email] ?? '') && cells.filter(Boolean).length > 1) ||
    Boolean(languageOf(cells[indexes.language] ?? '')) ||
    isStayDate(cells[indexes.start] ?? '');
  return Math.max(rows.findIndex(isPerson), 0);
}

/** Splits a table into the rows `above` its list and the list's `body`, with each field's column in `indexes`. */
export function findColumns(rows) {
  const header = findHeader(rows);
  const rowsWith = (test) => rows.slice(header?.next).filter(({ cells }) => cells.some(test));
  const addressed = rowsWith(hasAddress);
  const named = header ? Boolean : (cell) => isFullName(withoutBullet(cell)) || isStayDate(cell);
  const columns = describeColumns(header, addressed.length > 0 ? addressed : rowsWith(named));
  const found = byHeadings(columns);
  addByContent(found, columns, header);
  const guessed = Object.values(found).filter((column) => column?.heading && !column.field);

  const indexes = Object.fromEntries(
    Object.entries(found).flatMap(([field, column]) => (column ? [[field, column.index]] : [])),
  );
  const start = header?.next ?? findFirstPerson(rows, indexes);
  return {
    indexes,
    hasHeader: Boolean(header),
    isHeaderAgain: (cells) => isHeaderLike(cells, header?.cells),
    guessedHeadings: guessed.map(({ heading }) => heading),
    above: rows.slice(0, start),
    body: rows.slice(start),
  };
}
