import { addDays } from '@tenant-housing/common/rules/dates';
import { freePeriods } from '@tenant-housing/common/rules/timeline';

const THINNEST = 2;

/** A stay that closed early gave its remaining days back. */
function daysHeld(stay) {
  const lastDay = stay.closedOn && addDays(stay.closedOn, -1);
  return lastDay && lastDay < stay.end ? { start: stay.start, end: lastDay } : stay;
}

/** A short stay is rendered wide enough to press, and what follows it begins that much later. */
function widenShortStays(bars, { width: edge, leastTarget }) {
  let widenedTo = 0;
  return bars.map(({ place, ...bar }) => {
    const left = Math.max(place.left, widenedTo);
    let right = place.left + place.width;
    if (bar.stay && !place.isCutBefore && right - left < leastTarget) {
      right = widenedTo = Math.min(left + leastTarget, edge);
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
  return widenShortStays(bars, scale).filter(({ place }) => place.width >= THINNEST);
}

/** A short gap, or the tip of what lies out of sight, is too small a target. */
export const isPressable = (place, scale) => place.width >= scale.leastTarget - 0.01;

/** A stay's away periods and the stretches between them, each as `{ left, width }` within its bar. */
export function stretchesOf({ away = [] }, bar, scale) {
  const absent = away
    .flatMap((period) => scale.place(period) ?? [])
    .map(({ left, width }) => ({ left: left - bar.left, width }));
  const present = [{ left: 0, width: 0 }, ...absent].map(({ left, width }, index) => ({
    left: left + width,
    width: (absent[index]?.left ?? bar.width) - left - width,
  }));
  return { absent, present };
}
