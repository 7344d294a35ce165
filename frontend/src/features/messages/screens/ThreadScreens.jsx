import { useSession } from '../../../contexts/SessionContext';
import { Conversation, ResidentThread } from '../components/Conversation';

/** The resident's one thread with staff. */
export function MessagesScreen() {
  return <Conversation userId={useSession().user.id} />;
}

export function ThreadScreen({ route }) {
  return <ResidentThread userId={route.params.userId} />;
}
