import { addDays } from '@tenant-housing/common/rules/dates';
import { problemOfRotationEnd } from '@tenant-housing/common/rules/stays';
import { invalidField } from '../../errors.js';
import { periodsWithin } from '../../services/stays/away.js';

/**
 * A booking's away periods with the rotation laid over them. The weeks count from `from`, or else from the
 * booking's first day. Days that have passed, and those outside the rotation, stay as they are.
 */
export function awayInRotation({ today }, booking, { weeksOn, weeksOff, from = booking[0].start, until }) {
  const problem = problemOfRotationEnd(until, today);
  if (problem) throw invalidField('rotation.until', problem);
  const [daysOn, daysOff] = [7 * weeksOn, 7 * weeksOff];
  const turns = [];
  for (let start = addDays(from, daysOn); start <= until; start = addDays(start, daysOn + daysOff)) {
    turns.push({ start, end: addDays(start, daysOff - 1) });
  }

  const [first, last] = [booking[0], booking.at(-1)];
  const start = [from, today, first.start].sort().at(-1);
  const stored = booking.flatMap(({ away }) => away);
  return [
    ...periodsWithin({ start: first.start, end: addDays(start, -1) }, stored),
    ...periodsWithin({ start, end: until }, turns),
    ...periodsWithin({ start: addDays(until, 1), end: last.end }, stored),
  ];
}
