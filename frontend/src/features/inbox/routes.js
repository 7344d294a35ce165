import { ROLES } from '@tenant-housing/common/rules/limits';
import { useUnreadInbox } from '../../services/inbox';
import { CaseScreen } from './screens/CaseScreen';
import { InboxScreen } from './screens/InboxScreen';

export default [
  {
    name: 'Inbox',
    path: 'inbox',
    roles: ['company', 'staff'],
    getComponent: () => InboxScreen,
    useBadge: useUnreadInbox,
  },
  { name: 'Case', path: 'cases/:id', roles: ROLES, getComponent: () => CaseScreen },
];
