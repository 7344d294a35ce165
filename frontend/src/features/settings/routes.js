import { forEveryone } from '../../utils/routes';
import { OutboxScreen } from './screens/OutboxScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export default [
  forEveryone('Settings', 'settings', () => SettingsScreen),
  forEveryone('Outbox', 'outbox', () => OutboxScreen),
];
