import { useUnreadInbox } from '../../services/inbox';
import { forContactsAndStaff, forEveryone } from '../../utils/routes';
import { CaseScreen } from './screens/CaseScreen';
import { InboxScreen } from './screens/InboxScreen';

export default [
  forContactsAndStaff('Inbox', 'inbox', () => InboxScreen, { useBadge: useUnreadInbox }),
  forEveryone('Case', 'cases/:id', () => CaseScreen),
];
