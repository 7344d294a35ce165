import { forEveryone } from '../../utils/routes';
import { SettingsScreen } from './screens/SettingsScreen';

export default [forEveryone('Settings', 'settings', () => SettingsScreen)];
