import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { mondayOf } from '@tenant-housing/common/rules/timeline';
import { hasMouse } from '../../../platform/inputs/pointer';
import { TARGET } from '../../../styles/layout';

/** In weeks: how many are shown, how many of them lie before the present one, and how far an arrow goes. */
export const ZOOMS = {
  days: { weeks: 2, before: 0, step: 1 },
  weeks: { weeks: 6, before: 1, step: 4 },
  months: { weeks: 26, before: 2, step: 13 },
};

const LABEL_WIDTH = 96;
const WITH_MOUSE = { rowHeight: 26, headingHeight: 24, leastTarget: 24 };
const WITH_TOUCH = { rowHeight: TARGET, headingHeight: TARGET, leastTarget: TARGET };

/** The week asked for, or else the weeks around what matters: a period searched for, or today. */
export function firstDayShown({ week, period, today, zoom }) {
  if (week) return mondayOf(week);
  const { weeks, before } = ZOOMS[zoom];
  const isNear = !period || daysBetween(today, period.start) < (7 * weeks) / 2;
  return addDays(mondayOf(isNear ? today : period.start), -7 * before);
}

export const lastDayShown = (firstDay, zoom) => addDays(firstDay, ZOOMS[zoom].weeks * 7 - 1);

/** The sizes of a timeline that is `width` wide, and where on it a date or a period lies. */
export function createScale({ start, zoom, width, textScale }) {
  const { weeks } = ZOOMS[zoom];
  const sizes = hasMouse() ? WITH_MOUSE : WITH_TOUCH;
  const labelWidth = LABEL_WIDTH * Math.max(1, textScale);
  const dayWidth = (width - labelWidth) / (weeks * 7);
  const end = lastDayShown(start, zoom);
  const xOf = (date) => labelWidth + daysBetween(start, date) * dayWidth;

  /** Null for a period that is out of sight. One with no `end` runs off the edge. */
  function place(period) {
    if (period.start > end || period.end < start) return null;
    const [isCutBefore, isCutAfter] = [period.start < start, !(period.end <= end)];
    const left = xOf(isCutBefore ? start : period.start);
    return { left, width: xOf(isCutAfter ? end : period.end) + dayWidth - left, isCutBefore, isCutAfter };
  }

  return {
    ...sizes,
    rowHeight: Math.max(sizes.rowHeight, Math.round(WITH_MOUSE.rowHeight * textScale)),
    start,
    end,
    width,
    labelWidth,
    dayWidth,
    mondays: Array.from({ length: weeks }, (_, week) => addDays(start, 7 * week)),
    xOf,
    dayAt: (x) => addDays(start, Math.floor((x - labelWidth) / dayWidth)),
    place,
    /** Whether `room` holds a text that is `needed` wide at the usual size. */
    fits: (room, needed) => room >= needed * textScale,
  };
}

export const spanOf = ({ left, width }) => ({ left, width });
