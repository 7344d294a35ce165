import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { forStaff } from '../../utils/routes';
import { ClockScreen } from './screens/ClockScreen';
import { TimeEntriesScreen } from './screens/TimeEntriesScreen';
import { TodayScreen } from './screens/TodayScreen';

// Called through a function, so that the input rules load with this link and not at the start.
const date = (text) => asDate(text);

export default [
  forStaff('Today', 'today', () => TodayScreen),
  forStaff('Clock', 'clock', () => ClockScreen),
  forStaff('TimeEntries', 'time', () => TimeEntriesScreen, { parse: { from: date, to: date } }),
];
