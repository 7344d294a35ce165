import { ROLES } from '@tenant-housing/common/rules/limits';
import { OutboxScreen } from './screens/OutboxScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export default [
  { name: 'Settings', path: 'settings', roles: ROLES, component: SettingsScreen },
  { name: 'Outbox', path: 'outbox', roles: ROLES, component: OutboxScreen },
];
