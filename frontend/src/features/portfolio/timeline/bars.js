import { addDays } from '@tenant-housing/common/rules/dates';
import { freePeriods } from '@tenant-housing/common/rules/timeline';
import { TARGET } from '../../../styles/layout';

const THINNEST = 8;

/** A stay that closed early gave its remaining days back. */
function daysHeld(stay) {
  const lastDay = stay.closedOn && addDays(stay.closedOn, -1);
  return lastDay && lastDay < stay.end ? { start: stay.start, end: lastDay } : stay;
}

/** A stay of a day or two is drawn wide enough to press, and what follows it begins that much later. */
function widenShortStays(bars, edge) {
  let widenedTo = 0;
  return bars.map(({ place, ...bar }) => {
    const left = Math.max(place.left, widenedTo);
    let right = place.left + place.width;
    if (bar.stay && !place.isCutBefore && right - left < TARGET) {
      right = widenedTo = Math.min(left + TARGET, edge);
    }
    return { ...bar, place: { ...place, left, width: right - left } };
  });
}

/** Each `{ place }` with its `stay`, `gap` or `proposal`, in order of date, which is also the keyboard's order. */
export function barsOf(stays, proposals, { scale, today }) {
  const taken = [...stays.filter(({ status }) => status !== 'closed'), ...proposals];
  const bars = [
    ...stays.map((stay) => ({ stay, place: scale.place(daysHeld(stay)) })),
    ...freePeriods(taken, today).map((gap) => ({ gap, place: scale.place(gap) })),
    ...proposals.map((proposal) => ({ proposal, place: scale.place(proposal) })),
  ]
    .filter(({ place }) => place?.width >= THINNEST)
    .sort((one, other) => one.place.left - other.place.left);
  return widenShortStays(bars, scale.width).filter(({ place }) => place.width >= THINNEST);
}

/** A gap of a day or two, or the tip of what lies out of sight, is only drawn. */
export const isPressable = (place) => Math.round(place.width) >= TARGET;
