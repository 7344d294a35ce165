import { awaitsDecision, isOpenStatus } from '@tenant-housing/common/rules/cases';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { REASON_LOOKS, STATUS_LOOKS } from '../caseLooks';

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
  return { ...(REASON_LOOKS[record.reason] ?? STATUS_LOOKS[status]), label: caseStatusText(t, record) };
}

/** A case's status, and the marks that call for attention. */
export function CasePills({ record }) {
  const text = useText();
  const { t } = text;
  const isOpen = isOpenStatus(record.status);
  const isOverdue = isOpen && record.overdue;

  return (
    <>
      {isOpen && record.urgent && <Pill icon="alarm-light" tone="red" label={t('inbox.urgent')} />}
      {isOverdue && <Pill icon="clock-alert-outline" tone="red" label={t('status.overdue')} />}
      {!(isOverdue && record.status === 'draft') && <Pill {...statusPill(record, text)} />}
      {isOpen && record.chased && <Pill {...REASON_LOOKS.chased} label={t('inbox.events.chased')} />}
    </>
  );
}
