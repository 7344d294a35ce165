import { endOfDay } from './dates.js';
import { instantAt } from './timeClock.js';

export const HOUSE_NOTICE_KINDS = [
  'water',
  'power',
  'heating',
  'internet',
  'washing_machine',
  'dryer',
  'cooker',
  'fridge',
  'other',
];

export const houseNoticeEndsAt = ({ end, endTime }, timeZone) =>
  endTime ? instantAt(timeZone, end, endTime) : endOfDay(timeZone, end);
