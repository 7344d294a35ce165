// An entry as its form holds it: a date and a typed time for each end, on the operator's clock.
import { dateIn } from '@tenant-housing/common/rules/dates';
import { date, id } from '@tenant-housing/common/rules/inputs/fields';
import { instantAt, timeIn } from '@tenant-housing/common/rules/timeClock';
import { z } from 'zod';

// A number pad has no colon, so 730, 7.30 and 7,30 are times too.
const TYPED_TIME = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

const time = z
  .string()
  .trim()
  .regex(TYPED_TIME, 'bad_time')
  .overwrite((typed) => typed.replace(TYPED_TIME, '$1:$2').padStart(5, '0'));

const endedForm = z.object({
  propertyId: id,
  startDate: date,
  startedAt: time,
  endDate: date,
  endedAt: time,
});

/** A running entry may be left running, or be given the end that someone forgot to tap. */
export const correctionSchema = (entry) => (entry.endedAt ? endedForm : endedForm.partial({ endedAt: true }));

export const formOf = ({ propertyId, startedAt, endedAt }, timeZone) => ({
  propertyId,
  startDate: dateIn(timeZone, startedAt),
  startedAt: timeIn(timeZone, startedAt),
  endDate: dateIn(timeZone, endedAt ?? startedAt),
  endedAt: endedAt ? timeIn(timeZone, endedAt) : '',
});

/** An end that was left alone is not sent, so it keeps its seconds. */
export function changesOf(form, initial, timeZone) {
  function instant(dateField, timeField) {
    const isSame = form[dateField] === initial[dateField] && form[timeField] === initial[timeField];
    return isSame || !form[timeField] ? undefined : instantAt(timeZone, form[dateField], form[timeField]);
  }
  return {
    propertyId: form.propertyId,
    startedAt: instant('startDate', 'startedAt'),
    endedAt: instant('endDate', 'endedAt'),
  };
}
