import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { isFreshLockOut, isLiveLockOut, isOpenStatus } from '@tenant-housing/common/rules/cases';
import { Banner, Button, Divider, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { queueStep, useCase, useMarkRead } from '../../../services/cases';
import { useWaiting } from '../../../services/outbox/useOutbox';
import { CaseTimeline, CommentForm, withWaiting } from '../../cases';
import { useStanding } from '../useStanding';
import { AskButton } from './AskButton';

/** The lock-out that `row` stands for: who has taken it, what has been said, and how it ended. */
export function Conversation({ row, stay, now }) {
  const { t } = useText();
  const attempt = useAttempt();
  const query = useCase(row.id);
  const entries = useWaiting('caseEvent', query, query.data?.events);
  useMarkRead(query);

  const newer = query.data?.activityAt >= row.activityAt ? query.data : row;
  const record = withWaiting({ events: [], ...query.data, ...newer }, entries);
  const isOpen = isOpenStatus(record.status);
  const isCurrent = isLiveLockOut(record) && isFreshLockOut(row.createdAt, now);

  return (
    <>
      <Banner {...useStanding(record)} />
      {isOpen && (
        <Button
          size="large"
          variant="tonal"
          icon="door-open"
          label={t('inbox.steps.gotIn')}
          onPress={() => attempt(queueStep(record, CASE_KINDS.request.steps.gotIn))}
        />
      )}
      {!isCurrent && <AskButton again stay={stay} />}
      <Divider />
      <CaseTimeline record={record} isLoading={query.isFetching} />
      {isOpen && <CommentForm record={record} label={t('home.help.write')} />}
    </>
  );
}
