import { Button, PagedList, Row, Screen, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useMarkUpdatesRead, useUnreadUpdates, useUpdates } from '../../../services/updates';
import { UpdateRow } from '../components/UpdateRow';

export function UpdatesScreen() {
  const { t } = useText();
  const attempt = useAttempt();
  const query = useUpdates();
  const unread = useUnreadUpdates();
  const markRead = useMarkUpdatesRead();

  const header = unread > 0 && (
    <Row wrap justify="space-between">
      <Text weight="semibold">{t('updates.unread', { count: unread })}</Text>
      <Button
        variant="text"
        icon="check-all"
        label={t('updates.markRead')}
        busy={markRead.isPending}
        onPress={() => attempt(markRead.run())}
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
