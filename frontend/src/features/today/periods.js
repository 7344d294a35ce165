import { addDays } from '@tenant-housing/common/rules/dates';
import { mondayOf } from '@tenant-housing/common/rules/timeline';

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

function weekOf(date) {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

function monthOf(date) {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** The periods that hours are usually reported for, each as `{ from, to }`. */
export const usualPeriods = (today) => ({
  thisWeek: weekOf(today),
  lastWeek: weekOf(addDays(today, -7)),
  thisMonth: monthOf(today),
  lastMonth: monthOf(addDays(firstOfMonth(today), -1)),
});
