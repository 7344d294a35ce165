import { useUnreadMessages } from '../../services/messages';
import { MessagesScreen, ThreadScreen } from './screens/ThreadScreens';
import { ThreadsScreen } from './screens/ThreadsScreen';

export default [
  {
    name: 'Messages',
    path: 'messages',
    roles: ['resident'],
    getComponent: () => MessagesScreen,
    useBadge: useUnreadMessages,
  },
  {
    name: 'Threads',
    path: 'threads',
    roles: ['staff'],
    getComponent: () => ThreadsScreen,
    useBadge: useUnreadMessages,
  },
  { name: 'Thread', path: 'threads/:userId', roles: ['staff'], getComponent: () => ThreadScreen },
];
