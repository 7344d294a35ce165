import { ClockScreen } from './screens/ClockScreen';
import { TimeEntriesScreen } from './screens/TimeEntriesScreen';
import { TodayScreen } from './screens/TodayScreen';

const roles = ['staff'];

export default [
  { name: 'Today', path: 'today', roles, component: TodayScreen },
  { name: 'Clock', path: 'clock', roles, component: ClockScreen },
  { name: 'TimeEntries', path: 'time', roles, component: TimeEntriesScreen },
];
