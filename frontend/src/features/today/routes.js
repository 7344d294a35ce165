import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { forStaff } from '../../utils/routes';
import { ClockScreen } from './screens/ClockScreen';
import { TimeEntriesScreen } from './screens/TimeEntriesScreen';
import { TodayScreen } from './screens/TodayScreen';

export default [
  forStaff('Today', 'today', () => TodayScreen),
  forStaff('Clock', 'clock', () => ClockScreen),
  forStaff('TimeEntries', 'time', () => TimeEntriesScreen, { parse: { from: asDate, to: asDate } }),
];
