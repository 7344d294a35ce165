import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Button, PagedList, Row, Screen, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { isAboutCase, useMarkUpdatesRead, useUnreadUpdates, useUpdates } from '../../../services/updates';
import { UpdateRow } from '../components/UpdateRow';

export function UpdatesScreen() {
  const { t } = useText();
  const attempt = useAttempt();
  const hasInbox = useSession().user.role !== 'resident';
  const query = useUpdates();
  const unread = useUnreadUpdates();
  const markRead = useMarkUpdatesRead();

  // A notice shows in full, so leaving the list has read it. A case stays unread until it is opened.
  const readNotices = useEffectEvent(() => {
    if (query.items.some((update) => update.unread && !isAboutCase(update)))
      markRead.run({ only: 'notices' }).catch(() => {});
  });
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? () => readNotices() : undefined), [isFocused]);

  const header = unread > 0 && (
    <Row wrap justify="space-between">
      <Text weight="semibold">{t('updates.unread', { count: unread })}</Text>
      <Button
        variant="text"
        icon="check-all"
        label={t('updates.markRead')}
        busy={markRead.isPending}
        onPress={() => attempt(markRead.run(hasInbox ? { only: 'notices' } : {}))}
      />
    </Row>
  );

  return (
    <Screen title={t('updates.title')} scroll={false}>
      <PagedList
        joined
        query={query}
        header={header}
        renderItem={({ item }) => <UpdateRow update={item} />}
        empty={{ icon: 'bell-outline', title: t('updates.emptyTitle'), message: t('updates.emptyMessage') }}
      />
    </Screen>
  );
}
