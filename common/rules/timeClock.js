// A time of day is `HH:MM` text, on the operator's clock.
import { later, MINUTE, startOfDay } from './dates.js';

const MINUTES_A_DAY = 24 * 60;
const timeFormats = new Map();

// A number pad has no colon, so 730, 7.30 and 7,30 are times too, and 9 is 09:00.
const TYPED_TIME = /^\s*([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?\s*$/;

/** The time of day that someone typed, or undefined if it is none. */
export function typedTime(text) {
  const [, hour, minute = '00'] = TYPED_TIME.exec(text) ?? [];
  return hour && `${hour.padStart(2, '0')}:${minute}`;
}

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
