import { useUnreadMessages } from '../../services/messages';
import { forResidents, forStaff } from '../../utils/routes';
import { MessagesScreen, ThreadScreen } from './screens/ThreadScreens';
import { ThreadsScreen } from './screens/ThreadsScreen';

export default [
  forResidents('Messages', 'messages', () => MessagesScreen, { useBadge: useUnreadMessages }),
  forStaff('Threads', 'threads', () => ThreadsScreen, { useBadge: useUnreadMessages }),
  forStaff('Thread', 'threads/:userId', () => ThreadScreen),
];
