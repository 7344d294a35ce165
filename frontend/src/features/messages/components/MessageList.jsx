import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState, SkeletonList, Text } from '../../../components';
import { hasContent, QueryPlaceholder, StaleNotice } from '../../../components/feedback/QueryState';
import { PageScroll, usePageInsets } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { PhotoViewer } from '../../../components/gestures';
import { lastingKey } from '../../../services/outbox/useOutbox';
import { Bubble } from './Bubble';

/** Upside down, so that it opens at the newest message and older ones load above without a jump. */
export function MessageList({ ref, query, messages, userId, isOurs, emptyMessage }) {
  const { t, format } = useText();
  const { user } = useSession();
  const { column } = usePageInsets();
  const [openPhoto, setOpenPhoto] = useState(null);

  if (messages.length === 0) {
    return (
      <PageScroll contentContainerStyle={[column, { paddingVertical: 12 }]}>
        {hasContent(query) ? (
          <EmptyState icon="message-text-outline" title={t('messages.emptyTitle')} message={emptyMessage} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </PageScroll>
    );
  }

  function renderMessage({ item, index }) {
    const earlier = messages[index + 1];
    const day = format.fullDate(item.sentAt);
    const startsDay = !earlier || format.fullDate(earlier.sentAt) !== day;
    const isByOtherStaff = ![userId, user.id].includes(item.senderId);
    return (
      <View style={column}>
        {startsDay && (
          <Text variant="caption" weight="semibold" align="center" style={{ paddingVertical: 10 }}>
            {day}
          </Text>
        )}
        <Bubble
          message={item}
          isOurs={isOurs(item)}
          showsSender={isByOtherStaff && (startsDay || earlier.senderId !== item.senderId)}
          onOpenPhoto={setOpenPhoto}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        tabIndex={0}
        data={messages}
        keyExtractor={lastingKey}
        renderItem={renderMessage}
        initialNumToRender={20}
        onEndReached={query.isError ? undefined : query.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 8 }}
        ListHeaderComponent={<View style={column}>{hasContent(query) && <StaleNotice query={query} />}</View>}
        ListFooterComponent={
          <View style={column}>{query.isFetchingNextPage && <SkeletonList rows={1} />}</View>
        }
      />
      <PhotoViewer
        visible={Boolean(openPhoto)}
        title={t('messages.photo')}
        photos={[{ photo: openPhoto }]}
        onClose={() => setOpenPhoto(null)}
      />
    </>
  );
}
