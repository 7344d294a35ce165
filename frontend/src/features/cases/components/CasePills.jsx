import { awaitsDecision, isOpenStatus, isStalled } from '@tenant-housing/common/rules/cases';
import { DAY } from '@tenant-housing/common/rules/dates';
import { statusText } from '@tenant-housing/common/text/statuses';
import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { serverNow } from '../../../services/server/serverClock';
import { STATUS_LOOKS } from '../caseLooks';

/** What waits for a decision shows what is to be decided, since its status says nothing new. */
function statusPill(record, { t, format }) {
  const { type, status, scheduledDate, requestedEnd, itemCount, exceptionCount } = record;
  if (status === 'scheduled' && scheduledDate) {
    return { ...STATUS_LOOKS.scheduled, label: t('inbox.scheduledFor', { date: format.day(scheduledDate) }) };
  }
  if (awaitsDecision(type, status)) {
    if (requestedEnd) {
      return {
        icon: 'calendar-plus',
        tone: 'purple',
        label: t('inbox.until', { date: format.day(requestedEnd) }),
      };
    }
    if (exceptionCount)
      return { icon: 'alert', tone: 'amber', label: t('inbox.exceptions', { count: exceptionCount }) };
    if (itemCount)
      return { icon: 'check-circle', tone: 'green', label: t('inbox.allOk', { number: itemCount }) };
  }
  return { ...STATUS_LOOKS[status], label: statusText(t, type, status) };
}

/** A case's status, and the marks that call for attention. */
export function CasePills({ record }) {
  const text = useText();
  const { t } = text;
  const isResident = useSession().user.role === 'resident';
  const isOpen = isOpenStatus(record.status);
  const isOverdue = isOpen && record.overdue;
  const now = serverNow();
  const quietDays = Math.floor((now - Date.parse(record.activityAt)) / DAY);

  return (
    <>
      {isOpen && record.urgent && <Pill icon="alarm-light" tone="red" label={t('inbox.urgent')} />}
      {isOverdue && <Pill icon="clock-alert-outline" tone="red" label={t('status.overdue')} />}
      {!(isOverdue && record.status === 'draft') && <Pill {...statusPill(record, text)} />}
      {!isResident && !isOverdue && isStalled(record, now) && (
        <Pill icon="timer-sand" tone="amber" label={t('inbox.stalled', { count: quietDays })} />
      )}
    </>
  );
}
