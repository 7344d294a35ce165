import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, QueryState } from '../../../components';
import { hasContent } from '../../../components/feedback/QueryState';
import { usePageInsets } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useCase, useMarkRead } from '../../../services/cases';
import { useWaiting } from '../../../services/outbox/useOutbox';
import { useReviewColumn } from '../../moveOut';
import { partsOf } from '../kindParts';
import { withWaiting } from '../withWaiting';
import { AssignDialog } from './AssignDialog';
import { CaseActivity } from './CaseActivity';

/** Any case, for any role, filling the space that it is given. `onOpen(id)` shows another case. */
export function CaseDetail({ id, onOpen, onDecided }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const { role } = useSession().user;
  const { top } = usePageInsets();
  const column = useReviewColumn();
  const query = useCase(id);
  const entries = useWaiting('caseEvent', query, query.data?.events);
  const [showsReview, setShowsReview] = useState(true);
  const [isAssigning, setAssigning] = useState(false);
  useMarkRead(query);

  if (!hasContent(query)) {
    return (
      <View style={[column, { paddingTop: top }]}>
        <QueryState query={query} />
      </View>
    );
  }

  const record = withWaiting(query.data, entries);
  const activity = <CaseActivity {...{ query, record, column, onOpen, onDecided }} />;
  const { Review } = partsOf(record);
  if (!Review || role === 'resident') return activity;

  const comments = record.events.filter(({ from, to, comment }) => comment && from === to).length;
  return (
    <>
      <View style={styles.views}>
        <View style={column}>
          <ChipRow>
            <Chip
              label={t('inbox.review')}
              icon="clipboard-check-outline"
              selected={showsReview}
              onPress={() => setShowsReview(true)}
            />
            <Chip
              label={comments > 0 ? `${t('inbox.activity')} ${comments}` : t('inbox.activity')}
              icon="comment-text-outline"
              selected={!showsReview}
              onPress={() => setShowsReview(false)}
            />
            {role === 'staff' && isOpenStatus(record.status) && (
              <Chip
                label={record.assigneeName ?? t('inbox.assign')}
                icon="account-hard-hat-outline"
                aria-haspopup="dialog"
                onPress={() => setAssigning(true)}
              />
            )}
            <Chip
              label={t('stays.title')}
              icon="bed-outline"
              onPress={() => navigation.navigate('Stay', { stayId: record.stayId })}
            />
          </ChipRow>
          {isAssigning && <AssignDialog record={record} onClose={() => setAssigning(false)} />}
        </View>
      </View>
      {showsReview ? <Review stayId={record.stayId} onDecided={onDecided} /> : activity}
    </>
  );
}

const makeStyles = ({ colors }) => ({
  views: { paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.divider },
});
