import { isOpenStatus } from '@tenant-housing/common/rules/cases';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { useText } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';

/** Where a lock-out stands, in words for its resident. */
export function useStanding(record) {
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
