import { forEveryone } from '../../utils/routes';
import { UpdatesScreen } from './screens/UpdatesScreen';

export default [forEveryone('Updates', 'updates', () => UpdatesScreen)];
