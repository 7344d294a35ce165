import { MINUTE } from '../rules/dates.js';

const NOTICEABLE_DELAY = 5 * MINUTE;

/** "Written 6 Jan, 08:47", for queued work that arrived noticeably later. Else null. */
export function writtenNote({ t, format }, writtenAt, arrivedAt) {
  const isLate = Date.parse(arrivedAt) - Date.parse(writtenAt) >= NOTICEABLE_DELAY;
  return isLate ? t('ui.written', { time: format.dayAndTime(writtenAt) }) : null;
}
