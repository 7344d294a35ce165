import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { mondayOf } from '@tenant-housing/common/rules/timeline';

export const ROW_HEIGHT = 44;
export const LABEL_WIDTH = 104;

// Three days are then wide enough to press.
const LEAST_WEEK_WIDTH = 103;

/** The week asked for, or else the one before what matters: a period searched for, or today. */
export function firstDayShown({ week, period, today }) {
  if (week) return mondayOf(week);
  const isNear = !period || daysBetween(today, period.start) < 21;
  return addDays(mondayOf(isNear ? today : period.start), -7);
}

/** As many whole weeks from `start` as fit in `width`, and where on them a date or a period lies. */
export function createScale(start, width) {
  const weeks = Math.max(2, Math.floor((width - LABEL_WIDTH) / LEAST_WEEK_WIDTH));
  const dayWidth = (width - LABEL_WIDTH) / (weeks * 7);
  const end = addDays(start, weeks * 7 - 1);
  const xOf = (date) => LABEL_WIDTH + daysBetween(start, date) * dayWidth;

  /** Null for a period that is out of sight. One with no `end` runs off the edge. */
  function place(period) {
    if (period.start > end || period.end < start) return null;
    const [isCutBefore, isCutAfter] = [period.start < start, !(period.end <= end)];
    const left = xOf(isCutBefore ? start : period.start);
    return { left, width: xOf(isCutAfter ? end : period.end) + dayWidth - left, isCutBefore, isCutAfter };
  }

  return {
    start,
    width,
    mondays: Array.from({ length: weeks }, (_, week) => addDays(start, 7 * week)),
    xOf,
    place,
  };
}
