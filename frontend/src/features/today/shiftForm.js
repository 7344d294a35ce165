// In the form, a start or an end is its instant until the user changes it, and then `{ date, time }` as typed.
import { asDate, id } from '@tenant-housing/common/rules/inputs/fields';
import { instantAt, typedTime } from '@tenant-housing/common/rules/timeClock';
import { z } from 'zod';

const moment = (timeZone) =>
  z.unknown().transform((value, context) => {
    if (typeof value === 'string') return value;
    if (!typedTime(value?.time)) return context.addIssue('bad_time');
    if (!asDate(value.date)) return context.addIssue('bad_date');
    return instantAt(timeZone, value.date, typedTime(value.time));
  });

/** A running entry may be left running, or be given the end that someone forgot to tap. */
export const shiftSchema = (timeZone, { isRunning } = {}) =>
  z.object({
    propertyId: id,
    startedAt: moment(timeZone),
    endedAt: isRunning ? moment(timeZone).nullable() : moment(timeZone),
  });
