import { dateIn } from '../rules/dates.js';

const LOCALES = { da: 'da-DK', de: 'de-DE', en: 'en-GB', it: 'it-IT', pl: 'pl-PL', ro: 'ro-RO' };

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;

/**
 * Date formats of one language. Each takes a calendar date, or an instant, which it shows in `timeZone`.
 * The short ones leave out the year only when it is that of `now()`.
 */
export function createFormats(language, timeZone, now = () => new Date()) {
  const format = (fields) => {
    // Built on first use: a formatter is slow to make, and most screens need two or three.
    const formatters = {};
    return (value) => {
      const zone = CALENDAR_DATE.test(value) ? 'UTC' : timeZone;
      formatters[zone] ??= new Intl.DateTimeFormat(LOCALES[language], { ...fields, timeZone: zone });
      return formatters[zone].format(new Date(value));
    };
  };
  const yearOf = (value) => (CALENDAR_DATE.test(value) ? value : dateIn(timeZone, value)).slice(0, 4);
  const short = (fields, withYear) => {
    const withoutYear = format(fields);
    return (value) => (yearOf(value) === yearOf(now()) ? withoutYear : withYear)(value);
  };
  const date = format({ ...DAY_AND_MONTH, year: 'numeric' });
  const dateAndTime = format({ ...DAY_AND_MONTH, year: 'numeric', ...TIME });
  const day = short(DAY_AND_MONTH, date);
  let numbers;

  return {
    day,
    date,
    fullDate: format({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    month: format({ month: 'short' }),
    monthAndYear: format({ month: 'long', year: 'numeric' }),
    weekday: format({ weekday: 'short' }),
    time: format(TIME),
    dayAndTime: short({ ...DAY_AND_MONTH, ...TIME }, dateAndTime),
    dateAndTime,
    number: (value) => (numbers ??= new Intl.NumberFormat(LOCALES[language])).format(value),
    period: (start, end) => `${day(start)} – ${day(end)}`,
    fullPeriod: (start, end) => `${date(start)} – ${date(end)}`,
    /** The params of a stored notice or mail, with `start`, `end`, `date` and `…Date` written out. */
    params: (params) =>
      Object.fromEntries(
        Object.entries(params).map(([param, value]) => [
          param,
          value && /^(start|end|date|\w+Date)$/.test(param) ? date(value) : value,
        ]),
      ),
  };
}
