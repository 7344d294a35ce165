import { useRef } from 'react';
import { Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useThread } from '../../../services/messages';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { useReadReceipts } from '../useReadReceipts';

function Conversation({ userId }) {
  const { t } = useText();
  const { user } = useSession();
  const list = useRef(null);
  const { query, name, messages } = useThread(userId, user);
  const isResident = user.id === userId;
  const isOurs = (message) => (message.senderId === userId) === isResident;
  const resident = isResident ? undefined : name;
  useReadReceipts(userId, messages.find((message) => !isOurs(message) && !message.readAt)?.sentAt);

  const composer = query.error?.status !== 404 && (
    <Composer
      userId={userId}
      outboxLabel={resident}
      onQueued={() => list.current?.scrollToOffset({ offset: 0 })}
    />
  );
  return (
    <Screen title={resident ?? t('messages.title')} scroll={false} footer={composer}>
      <MessageList
        ref={list}
        {...{ query, messages, userId, isOurs }}
        emptyMessage={isResident ? t('messages.emptyForResident') : t('messages.emptyForStaff')}
      />
    </Screen>
  );
}

/** The resident's one thread with staff. */
export function MessagesScreen() {
  return <Conversation userId={useSession().user.id} />;
}

export function ThreadScreen({ route }) {
  return <Conversation key={route.params.userId} userId={route.params.userId} />;
}
