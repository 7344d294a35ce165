import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCase, useMarkRead } from '../../../services/cases';

/** The way to what is said about a move-out, with the latest of it. Seeing it takes the move-out off the bell. */
export function CommentsRow({ caseId }) {
  const { t } = useText();
  const navigation = useNavigation();
  const query = useCase(caseId);
  useMarkRead(query);
  const latest = query.data?.events.findLast(({ from, to, comment }) => comment && from === to);
  return (
    <Card flush>
      <ListRow
        icon="comment-text-outline"
        tone="blue"
        title={t('inbox.activity')}
        subtitle={latest ? `${latest.byName}: ${latest.comment}` : t('moveOut.status.askReviewer')}
        lines={2}
        onPress={() => navigation.navigate('Case', { id: caseId })}
      />
    </Card>
  );
}
