// In the form, a start or an end is its instant until the user changes it, and then `{ date, time }` as typed.
import { asDate, id } from '@tenant-housing/common/rules/inputs/fields';
import { instantAt } from '@tenant-housing/common/rules/timeClock';
import { z } from 'zod';

// A number pad has no colon, so 730, 7.30 and 7,30 are times too.
const TYPED_TIME = /^\s*([01]?\d|2[0-3])[:.,]?([0-5]\d)\s*$/;

const moment = (timeZone) =>
  z.unknown().transform((value, context) => {
    if (typeof value === 'string') return value;
    if (!TYPED_TIME.test(value?.time)) return context.addIssue('bad_time');
    if (!asDate(value.date)) return context.addIssue('bad_date');
    return instantAt(timeZone, value.date, value.time.replace(TYPED_TIME, '$1:$2').padStart(5, '0'));
  });

/** A running entry may be left running, or be given the end that someone forgot to tap. */
export const shiftSchema = (timeZone, { isRunning } = {}) =>
  z.object({
    propertyId: id,
    startedAt: moment(timeZone),
    endedAt: isRunning ? moment(timeZone).nullable() : moment(timeZone),
  });
