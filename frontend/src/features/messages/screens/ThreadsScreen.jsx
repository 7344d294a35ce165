import { useState } from 'react';
import {
  Avatar,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Panes,
  Row,
  Screen,
  SearchBar,
  Stack,
  Text,
  useIsWide,
  usePaneChoice,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useThreads } from '../../../services/messages';
import { ResidentThread } from '../components/Conversation';
import { ResidentPicker } from '../components/ResidentPicker';

function ThreadRow({ thread, selected, onPress }) {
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
      selected={selected}
      onPress={onPress}
    />
  );
}

export function ThreadsScreen({ route, navigation }) {
  const { t } = useText();
  const search = route.params?.q;
  const query = useThreads(search);
  const isWide = useIsWide();
  const { selected, open } = usePaneChoice('Thread', 'userId');
  const [isPicking, setPicking] = useState(false);
  const newMessage = {
    icon: 'square-edit-outline',
    label: t('messages.new'),
    onPress: () => setPicking(true),
  };

  function pick(userId) {
    setPicking(false);
    open(userId);
  }

  const top = (
    <Row style={isWide && { padding: 12 }}>
      <SearchBar
        label={t('messages.search')}
        value={search}
        onChange={(q) => navigation.setParams({ q: q || undefined })}
        style={{ flex: 1 }}
      />
      <IconButton outlined color="link" {...newMessage} />
    </Row>
  );
  const list = (
    <>
      {isWide && top}
      {isWide && <Divider />}
      <PagedList
        joined={!isWide}
        flush={isWide}
        gap={0}
        query={query}
        extraData={selected}
        keyExtractor={(thread) => thread.userId}
        renderItem={({ item }) => (
          <>
            <ThreadRow thread={item} selected={item.userId === selected} onPress={() => open(item.userId)} />
            {isWide && <Divider />}
          </>
        )}
        empty={{
          icon: 'message-text-outline',
          title: search ? t('messages.noThread') : t('messages.emptyTitle'),
          message: t('messages.emptyThreads'),
          action: newMessage,
        }}
      />
    </>
  );

  return (
    <Screen title={t('messages.title')} scroll={false} top={!isWide && top}>
      <Panes list={list}>
        {selected ? (
          <ResidentThread inPane userId={selected} />
        ) : (
          <Stack grow style={{ justifyContent: 'center' }}>
            {query.items.length > 0 && (
              <EmptyState icon="message-text-outline" title={t('messages.choose')} />
            )}
          </Stack>
        )}
      </Panes>
      {isPicking && <ResidentPicker initialSearch={search} onPick={pick} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
