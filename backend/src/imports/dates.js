import { addDays } from '@tenant-housing/common/rules/dates';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { fold } from '@tenant-housing/common/text/fold';
import { ListRefusal } from './ListRefusal.js';

const EXCEL_DAY_ZERO = '1899-12-30';
const ROMAN_MONTHS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];

// Alone and after a day, since Polish has "marzec" but "4 marca".
const MONTH_NAMES = LANGUAGES.flatMap((language) =>
  [{ month: 'long' }, { day: 'numeric', month: 'long' }].flatMap((fields) => {
    const format = new Intl.DateTimeFormat(language, { ...fields, timeZone: 'UTC' });
    return ROMAN_MONTHS.map((_, index) => {
      const parts = format.formatToParts(Date.UTC(2001, index));
      return { name: fold(parts.find(({ type }) => type === 'month').value), month: index + 1 };
    });
  }),
);

function monthOf(word) {
  if (ROMAN_MONTHS.includes(word)) return ROMAN_MONTHS.indexOf(word) + 1;
  return word.length < 3 ? undefined : MONTH_NAMES.find(({ name }) => name.startsWith(word))?.month;
}

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH_WORD = String.raw`(?<word>[a-z]+)`;
const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const GAP = String.raw`[ .,/'-]*`;

const SPELLINGS = [
  String.raw`(?<year>\d{4}) ?[-./] ?(?<month>\d{1,2}) ?[-./] ?(?<day>\d{1,2})`,
  String.raw`(?<year>20\d\d)(?<month>[01]\d)(?<day>[0-3]\d)`,
  String.raw`(?<day>[0-3]\d)(?<month>[01]\d)(?<year>20\d\d)`,
  String.raw`(?<day>\d{1,2}) ?(?<separator>[-./ ]) ?(?<month>\d{1,2}) ?[-./ ] ?${YEAR}`,
  `${DAY}${GAP}(?:of )?${MONTH_WORD}${GAP}${YEAR}`,
  String.raw`\b${MONTH_WORD}${GAP}${DAY}[ ,./-]+${YEAR}`,
  String.raw`(?<year>\d{4})[ -]${MONTH_WORD}[ -]${DAY}`,
].map((spelling) => new RegExp(String.raw`(?<![\d:])${spelling}(?![\d:])`, 'g'));

// 4.3.-26.4.2030
const PERIOD_WITH_ONE_YEAR = /(?<![\d.])(\d{1,2})\.(\d{1,2})\.? ?- ?(\d{1,2}\.(\d{1,2})\.(\d{4}))/;
const withBothYears = (_, day, month, end, endMonth, year) =>
  `${day}.${month}.${Number(month) > Number(endMonth) ? year - 1 : year} - ${end}`;

/** The dates written in a cell, in their order, whatever weekday or time of day stands beside them. */
export function datesIn(cell) {
  if (cell.length > 200 || cell.includes('@') || !/\d\d/.test(cell)) return [];
  const text = fold(cell)
    .replace(/[‐-―−]/g, '-')
    .replace(PERIOD_WITH_ONE_YEAR, withBothYears);
  const matches = SPELLINGS.flatMap((spelling) => [...text.matchAll(spelling)])
    .filter(({ groups }) => !groups.word || monthOf(groups.word))
    .sort((one, other) => one.index - other.index);

  const dates = [];
  let readUpTo = 0;
  for (const { 0: written, index, groups } of matches) {
    if (index < readUpTo) continue;
    readUpTo = index + written.length;
    dates.push({
      written,
      separator: groups.separator,
      year: Number(groups.year.padStart(4, '20')),
      month: groups.word ? monthOf(groups.word) : Number(groups.month),
      day: Number(groups.day),
    });
  }
  return dates;
}

const isoDate = (year, month, day) =>
  [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');

const exists = (date) => !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;

/** `dmy` or `mdy` where the dates with one separator settle it. Dots and dashes put the day first. */
function settledOrder(dates, separator) {
  const someDayFirst = dates.some(({ day, month }) => day > 12 && month <= 12);
  const someMonthFirst = dates.some(({ day, month }) => month > 12 && day <= 12);
  if (separator !== '/') return someMonthFirst && !someDayFirst ? undefined : 'dmy';
  if (someDayFirst === someMonthFirst) return undefined;
  return someDayFirst ? 'dmy' : 'mdy';
}

/**
 * Returns a function from a cell to `YYYY-MM-DD`, which leaves a cell that is no date as it was typed.
 * All of a list's `cells` are evidence for whether 03/04 is 3 April; without any, the reader has to say.
 */
export function createDateReader(cells, dateOrder) {
  const allDates = cells.flatMap(datesIn);
  const orders = {};
  for (const separator of '/.- ') {
    const alike = allDates.filter((date) => date.separator === separator);
    const settled = settledOrder(alike, separator);
    orders[separator] = separator === '/' ? (dateOrder ?? settled) : (settled ?? dateOrder);
  }

  return (cell, line) => {
    if (/^[4-6]\d{4}([.,]\d+)?$/.test(cell)) return addDays(EXCEL_DAY_ZERO, parseInt(cell, 10));
    const dates = datesIn(cell);
    if (dates.length !== 1) return cell;
    const [{ year, month, day, separator }] = dates;
    const readings = { dmy: isoDate(year, month, day), mdy: isoDate(year, day, month) };
    const order = separator ? orders[separator] : 'dmy';
    const possible = [...new Set(order ? [readings[order]] : Object.values(readings))].filter(exists);
    if (possible.length > 1) {
      const { dmy: dayFirstDate, mdy: monthFirstDate } = readings;
      throw new ListRefusal('ambiguous_dates', { line, value: cell, dayFirstDate, monthFirstDate });
    }
    return possible[0] ?? cell;
  };
}
