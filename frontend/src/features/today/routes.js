import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { ClockScreen } from './screens/ClockScreen';
import { TimeEntriesScreen } from './screens/TimeEntriesScreen';
import { TodayScreen } from './screens/TodayScreen';

const roles = ['staff'];

export default [
  { name: 'Today', path: 'today', roles, getComponent: () => TodayScreen },
  { name: 'Clock', path: 'clock', roles, getComponent: () => ClockScreen },
  {
    name: 'TimeEntries',
    path: 'time',
    roles,
    getComponent: () => TimeEntriesScreen,
    parse: { from: asDate, to: asDate },
  },
];
