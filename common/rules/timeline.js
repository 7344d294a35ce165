import { addDays, daysBetween } from './dates.js';

export const mondayOf = (date) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

export function monthOf(date) {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** An ISO week belongs to the year that holds its Thursday. */
export function isoWeek(date) {
  const thursday = addDays(mondayOf(date), 3);
  return Math.floor(daysBetween(`${thursday.slice(0, 4)}-01-01`, thursday) / 7) + 1;
}

/** The periods from `from` on that none of `stays` covers. The last one has no `end`. */
export function freePeriods(stays, from) {
  const periods = [];
  let start = from;
  for (const stay of [...stays].sort((one, other) => (one.start < other.start ? -1 : 1))) {
    if (stay.start > start) periods.push({ start, end: addDays(stay.start, -1) });
    if (stay.end >= start) start = addDays(stay.end, 1);
  }
  return [...periods, { start }];
}
