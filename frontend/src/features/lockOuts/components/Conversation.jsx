import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { isFreshLockOut, isLiveLockOut, isOpenStatus } from '@tenant-housing/common/rules/cases';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { Banner, Button, Divider, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { queueStep, useCase, useMarkRead } from '../../../services/cases';
import { useWaiting } from '../../../services/outbox/useOutbox';
import { CaseTimeline, CommentForm, withWaiting } from '../../cases';
import { AskButton } from './AskButton';

function useStanding(record) {
  const { t } = useText();
  const { dutyPhone: phone } = useSession().settings;
  const { status, urgent, assigneeName, escalatedAt } = record;

  if (!isOpenStatus(status)) {
    const title = t('home.help.ended', { outcome: caseStatusText(t, record) });
    return { tone: 'neutral', icon: 'check-circle', title, message: t('home.help.endedDetail') };
  }
  if (!urgent) return { tone: 'amber', title: t('home.help.late'), message: t('home.help.endedDetail') };
  if (escalatedAt && !assigneeName) {
    const notice = phone ? 'inbox.lockOut.call' : 'inbox.lockOut.callWork';
    return { tone: 'red', title: t(`${notice}.title`), message: t(`${notice}.body`, { phone }) };
  }
  const title = assigneeName ? t('inbox.lockOut.takenBy', { name: assigneeName }) : t('home.help.sent');
  return { tone: 'green', title, message: t('home.help.sentDetail') };
}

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
