import { useUnreadMessages } from '../../services/messages';
import { MessagesScreen, ThreadScreen } from './screens/ThreadScreens';
import { ThreadsScreen } from './screens/ThreadsScreen';

export default [
  {
    name: 'Messages',
    path: 'messages',
    roles: ['resident'],
    component: MessagesScreen,
    useBadge: useUnreadMessages,
  },
  {
    name: 'Threads',
    path: 'threads',
    roles: ['staff'],
    component: ThreadsScreen,
    useBadge: useUnreadMessages,
  },
  { name: 'Thread', path: 'threads/:userId', roles: ['staff'], component: ThreadScreen },
];
