import { isOpenStatus, stalledDays } from '@tenant-housing/common/rules/cases';
import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { serverNow } from '../../../services/server/serverClock';
import { useToday } from '../../../services/server/useToday';

function waitPill(record, today, t) {
  if (!isOpenStatus(record.status)) return null;
  const count = stalledDays(record, { now: serverNow(), today });
  if (count > 0) return { tone: 'amber', label: t('inbox.wait.days', { count }) };
  // Every new case waits for staff, so it needs no pill for that.
  return record.askedBy && record.status !== 'new' ? { label: t('inbox.wait.staff') } : null;
}

/** In a row: who has written something new, and whether staff owe an answer. */
export function ConversationPills({ record }) {
  const { t } = useText();
  const today = useToday();
  const wait = useSession().user.role !== 'resident' && waitPill(record, today, t);
  const { unread, commenterName } = record;
  return (
    <>
      {wait && <Pill icon="timer-sand" {...wait} />}
      {Boolean(unread && commenterName) && (
        <Pill
          icon="comment-text-outline"
          tone="blue"
          label={t('updates.by.comment', { name: commenterName })}
        />
      )}
    </>
  );
}
