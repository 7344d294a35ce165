import { View } from 'react-native';
import { EmptyState } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useInboxDecisions, useInboxUpdates } from '../../../services/inbox';

/** The pane beside the list until an item is chosen. Opening one by itself would mark it as read. */
export function NothingChosen({ filters, onOpen }) {
  const { t } = useText();
  const [first] = useInboxDecisions(filters).items;
  const updates = useInboxUpdates(filters).items;
  if (!first && updates.length === 0) return null;
  return (
    <View style={{ flex: 1, justifyContent: 'center' }}>
      <EmptyState
        icon="inbox-outline"
        title={t('inbox.chooseTitle')}
        message={t('inbox.chooseMessage')}
        action={first && { label: t('inbox.firstDecision'), onPress: () => onOpen(first.id) }}
      />
    </View>
  );
}
