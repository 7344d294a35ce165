import { addDays } from '@tenant-housing/common/rules/dates';
import { mondayOf, monthOf } from '@tenant-housing/common/rules/timeline';

function weekOf(date) {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

/** The periods that hours are usually reported for, each as `{ from, to }`. */
export const usualPeriods = (today) => ({
  thisWeek: weekOf(today),
  lastWeek: weekOf(addDays(today, -7)),
  thisMonth: monthOf(today),
  lastMonth: monthOf(addDays(monthOf(today).from, -1)),
});
