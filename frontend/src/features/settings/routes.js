import { ROLES } from '@tenant-housing/common/rules/limits';
import { OutboxScreen } from './screens/OutboxScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export default [
  { name: 'Settings', path: 'settings', roles: ROLES, getComponent: () => SettingsScreen },
  { name: 'Outbox', path: 'outbox', roles: ROLES, getComponent: () => OutboxScreen },
];
