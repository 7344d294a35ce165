import { ROLES } from '@tenant-housing/common/rules/limits';
import { UpdatesScreen } from './screens/UpdatesScreen';

export default [{ name: 'Updates', path: 'updates', roles: ROLES, getComponent: () => UpdatesScreen }];
