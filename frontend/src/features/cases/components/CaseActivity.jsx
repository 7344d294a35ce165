import { isLiveLockOut } from '@tenant-housing/common/rules/cases';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { Card, Divider, ListCard, Row, SectionHeader, Stack, Text } from '../../../components';
import { StaleNotice } from '../../../components/feedback/QueryState';
import { PageScroll, usePageInsets, useRefreshControl } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { headlineOf } from '../caseLooks';
import { partsOf } from '../kindParts';
import { CaseFacts } from './CaseFacts';
import { CasePhotos } from './CasePhotos';
import { CasePills } from './CasePills';
import { CaseRow } from './CaseRow';
import { CaseTimeline } from './CaseTimeline';
import { CommentForm } from './CommentForm';
import { JobSteps } from './JobSteps';
import { JobTools } from './JobTools';
import { WaitBanner } from './WaitBanner';

// A request's note can run to 500 characters, which is a paragraph and no longer a heading.
const LONGEST_HEADING = LIMITS.defectText.max;
const BESIDE_WHEN_WIDE = { flexGrow: 1, flexShrink: 1, flexBasis: 300 };

/** What was reported, who is on it, what has happened since, and what came before it in that room. */
export function CaseActivity({ query, record, column, onOpen, onDecided }) {
  const { t } = useText();
  const { user } = useSession();
  const insets = usePageInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const { Task, Review } = partsOf(record);
  // A review shows its own photos, and the case's is only the thumbnail of its row.
  const hasPhotos = !Review && record.photoKeys.length > 0;
  // With someone at a locked door, the conversation comes before the links.
  const talksFirst = isLiveLockOut(record);
  const isLong = record.text.length > LONGEST_HEADING;
  const { title, subtitle } = headlineOf(isLong ? { ...record, text: '' } : record, t, user);

  return (
    <>
      <PageScroll
        refreshControl={refreshControl}
        contentContainerStyle={[column, { gap: 12, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StaleNotice query={query} />
        <Stack gap={4}>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
          <Row wrap gap={4} style={{ marginTop: 4 }}>
            <CasePills record={record} />
          </Row>
        </Stack>
        {Boolean(record.text) && record.text !== title && <Text>{record.text}</Text>}
        <WaitBanner record={record} />
        {Task && <Task record={record} onDecided={onDecided} />}
        {hasPhotos ? (
          <Row wrap gap={12} align="flex-start">
            <Stack style={BESIDE_WHEN_WIDE}>
              <CasePhotos large photoKeys={record.photoKeys} title={title} />
            </Stack>
            <Stack style={BESIDE_WHEN_WIDE}>
              <CaseFacts record={record} />
            </Stack>
          </Row>
        ) : (
          !talksFirst && <CaseFacts record={record} />
        )}

        <SectionHeader title={t('inbox.timeline')} />
        <Card>
          <CaseTimeline record={record} isLoading={query.isFetching} />
          <Divider />
          <CommentForm record={record} />
        </Card>

        {talksFirst && !hasPhotos && <CaseFacts record={record} />}
        {user.role === 'staff' && <JobTools record={record} />}

        {user.role !== 'resident' && record.earlier.length > 0 && (
          <>
            <SectionHeader title={record.roomId ? t('inbox.earlier') : t('inbox.earlierShared')} />
            <ListCard>
              {record.earlier.map((item) => (
                <CaseRow key={item.id} item={item} onPress={() => onOpen(item.id)} />
              ))}
            </ListCard>
          </>
        )}
      </PageScroll>
      <JobSteps record={record} column={column} />
    </>
  );
}
