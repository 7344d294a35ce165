// Calendar dates are `YYYY-MM-DD` text everywhere, so they compare with < and >.
// Instants are ISO text or Date objects.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const QUARTER_HOUR = 15 * MINUTE;
const dateFormats = new Map();

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const later = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds).toISOString();

let lastAsked = {};

/** The calendar date that a clock in `timeZone` shows at `instant`. */
export function dateIn(timeZone, instant) {
  // Intl is slow, and no zone changes its date within a quarter of an hour.
  const quarter = Math.floor(new Date(instant) / QUARTER_HOUR);
  if (lastAsked.quarter !== quarter || lastAsked.timeZone !== timeZone) {
    lastAsked = { timeZone, quarter, date: formatDate(timeZone, instant) };
  }
  return lastAsked.date;
}

function formatDate(timeZone, instant) {
  if (!dateFormats.has(timeZone)) {
    const fields = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormats.set(timeZone, new Intl.DateTimeFormat('en-US', fields));
  }
  const [month, day, year] = dateFormats.get(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** The first instant of `date` in `timeZone`. A search also finds it where daylight saving skips 00:00. */
export function startOfDay(timeZone, date) {
  let before = Date.parse(date) - 16 * HOUR;
  let within = Date.parse(date) + 16 * HOUR;
  while (within - before > QUARTER_HOUR) {
    const middle = (before + within) / 2;
    if (dateIn(timeZone, middle) < date) before = middle;
    else within = middle;
  }
  return new Date(within).toISOString();
}

/** The first instant that is no longer `date` in `timeZone`. */
export const endOfDay = (timeZone, date) => startOfDay(timeZone, addDays(date, 1));

/** The days of `periods`, as periods in order, none touching the next. */
export function joinPeriods(periods) {
  const joined = [];
  for (const { start, end } of [...periods].sort((one, other) => (one.start > other.start ? 1 : -1))) {
    const last = joined.at(-1);
    if (!last || start > addDays(last.end, 1)) joined.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return joined;
}
