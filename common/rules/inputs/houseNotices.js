import { z } from 'zod';
import { HOUSE_NOTICE_KINDS } from '../houseNotices.js';
import { LIMITS } from '../limits.js';
import { typedTime } from '../timeClock.js';
import { base, date, endNotBeforeStart, id, paragraph } from './fields.js';

const MOST_PROPERTIES = 1000;

const time = z
  .string()
  .refine((text) => text === '' || typedTime(text), 'bad_time')
  .overwrite((text) => typedTime(text) ?? text);

const fields = z.object({
  kind: z.enum(HOUSE_NOTICE_KINDS),
  text: paragraph(LIMITS.note).nullish(),
  start: date,
  startTime: time.nullish(),
  end: date,
  endTime: time.nullish(),
});

const hasHoursInOrder = ({ start, end, startTime, endTime }) =>
  start !== end || !startTime || !endTime || startTime <= endTime;

export const houseNoticeInput = fields
  .check(endNotBeforeStart)
  .refine(hasHoursInOrder, { path: ['endTime'], error: 'end_before_start' })
  .refine(({ kind, text }) => kind !== 'other' || text, { path: ['text'], error: 'required' });

export const severalHousesInput = houseNoticeInput.safeExtend({
  propertyIds: z.array(id).min(1).max(MOST_PROPERTIES),
});

/** The service checks the changed notice as a whole. */
export const houseNoticeChange = fields.partial().extend({ base });
