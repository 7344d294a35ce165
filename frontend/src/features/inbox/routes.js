import { useUnreadInbox } from '../../services/inbox';
import { forContactsAndStaff } from '../../utils/routes';
import { InboxScreen } from './screens/InboxScreen';

export default [forContactsAndStaff('Inbox', 'inbox', () => InboxScreen, { useBadge: useUnreadInbox })];
