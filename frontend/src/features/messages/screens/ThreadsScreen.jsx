import { useState } from 'react';
import { Avatar, IconButton, ListRow, PagedList, Row, Screen, SearchBar, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useThreads } from '../../../services/messages';
import { ResidentPicker } from '../components/ResidentPicker';

function ThreadRow({ thread, onPress }) {
  const { t, format } = useText();
  const text = thread.lastText.replace(/\s+/g, ' ') || t('messages.photo');
  return (
    <ListRow
      leading={<Avatar name={thread.name} />}
      title={thread.name}
      subtitle={thread.lastSenderId === thread.userId ? text : t('messages.fromStaff', { text })}
      lines={1}
      unread={thread.unread > 0}
      trailing={<Text variant="caption">{format.listTime(thread.lastAt)}</Text>}
      chevron={false}
      onPress={onPress}
    />
  );
}

export function ThreadsScreen({ route, navigation }) {
  const { t } = useText();
  const search = route.params?.q;
  const query = useThreads(search);
  const [isPicking, setPicking] = useState(false);
  const newMessage = {
    icon: 'square-edit-outline',
    label: t('messages.new'),
    onPress: () => setPicking(true),
  };

  function open(userId) {
    setPicking(false);
    navigation.navigate('Thread', { userId });
  }

  const top = (
    <Row>
      <SearchBar
        label={t('messages.search')}
        value={search}
        onChange={(q) => navigation.setParams({ q: q || undefined })}
        style={{ flex: 1 }}
      />
      <IconButton outlined color="link" {...newMessage} />
    </Row>
  );
  return (
    <Screen title={t('messages.title')} scroll={false} top={top}>
      <PagedList
        joined
        query={query}
        keyExtractor={(thread) => thread.userId}
        renderItem={({ item }) => <ThreadRow thread={item} onPress={() => open(item.userId)} />}
        empty={{
          icon: 'message-text-outline',
          title: search ? t('messages.noThread') : t('messages.emptyTitle'),
          message: t('messages.emptyThreads'),
          action: newMessage,
        }}
      />
      {isPicking && <ResidentPicker initialSearch={search} onPick={open} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
