import { addDays } from '../rules/dates.js';

/** A house notice's `title` and `period`. With `today`, the nearest days are named so: a mail is read too late for that. */
export function wordHouseNotice({ t, format }, { kind, start, startTime, end, endTime }, today) {
  const nearDays = today
    ? { [today]: 'houseNotices.today', [addDays(today, 1)]: 'houseNotices.tomorrow' }
    : {};
  const day = (date) => (nearDays[date] ? t(nearDays[date]) : `${format.weekday(date)} ${format.day(date)}`);
  const at = (date, hours) => [day(date), hours].filter(Boolean).join(', ');

  function hoursOfOneDay() {
    if (startTime && endTime) return `${startTime}–${endTime}`;
    if (startTime) return t('houseNotices.fromTime', { time: startTime });
    return endTime && t('houseNotices.untilTime', { time: endTime });
  }

  return {
    title: t(`houseNotices.titles.${kind}`),
    period: start === end ? at(start, hoursOfOneDay()) : `${at(start, startTime)} – ${at(end, endTime)}`,
  };
}
