// A time of day is `HH:MM` text, on the operator's clock.
import { later, MINUTE, startOfDay } from './dates.js';

const MINUTES_A_DAY = 24 * 60;
const timeFormats = new Map();

const minutesAfterMidnight = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The time that a clock in `timeZone` shows at `instant`. */
export function timeIn(timeZone, instant) {
  if (!timeFormats.has(timeZone)) {
    const fields = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    timeFormats.set(timeZone, new Intl.DateTimeFormat('en-GB', fields));
  }
  return timeFormats.get(timeZone).format(new Date(instant));
}

/** The instant at which a clock in `timeZone` shows `time` on `date`. */
export function instantAt(timeZone, date, time) {
  const guess = later(startOfDay(timeZone, date), minutesAfterMidnight(time) * MINUTE);
  // The guess is off on a day when daylight saving begins or ends, and may then have passed midnight.
  const ahead = minutesAfterMidnight(timeIn(timeZone, guess)) - minutesAfterMidnight(time);
  return later(guess, -(ahead - Math.round(ahead / MINUTES_A_DAY) * MINUTES_A_DAY) * MINUTE);
}

/** The minutes between the two times as they are shown, without seconds. A running entry counts up to `now`. */
export function minutesOf({ startedAt, endedAt }, now) {
  const minuteOf = (instant) => Math.floor(new Date(instant) / MINUTE);
  return Math.max(0, minuteOf(endedAt ?? now) - minuteOf(startedAt));
}
