import { awaitsDecision, isOpenStatus } from '@tenant-housing/common/rules/cases';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { answerPills, findingPills } from '../../moveOut';
import { REASON_LOOKS, STATUS_LOOKS } from '../caseLooks';

/** What waits for a decision shows what is to be decided, since its status says nothing new. */
function statusPill(record, { t, format }) {
  const { type, status, scheduledDate, requestedEnd } = record;
  if (status === 'scheduled' && scheduledDate) {
    return { ...STATUS_LOOKS.scheduled, label: t('inbox.scheduledFor', { date: format.day(scheduledDate) }) };
  }
  if (awaitsDecision(type, status) && requestedEnd)
    return {
      icon: 'calendar-plus',
      tone: 'purple',
      label: t('inbox.until', { date: format.day(requestedEnd) }),
    };
  return { ...(REASON_LOOKS[record.reason] ?? STATUS_LOOKS[status]), label: caseStatusText(t, record) };
}

/** Damage takes the place of a closed move-out's status, so that it never reads as a green "Approved". */
function statusPills(record, text) {
  const { type, status, overdue } = record;
  const damage = findingPills(record, text.t);
  const answers = awaitsDecision(type, status) ? answerPills(record, text.t) : [];
  const isSaid =
    answers.length > 0 || (damage.length > 0 && status !== 'returned') || (overdue && status === 'draft');
  return [...damage, ...(isSaid ? answers : [statusPill(record, text)])];
}

/** A case's status, and the marks that call for attention. */
export function CasePills({ record }) {
  const text = useText();
  const { t } = text;
  const isOpen = isOpenStatus(record.status);
  const isOverdue = isOpen && record.overdue;
  // To a resident, "overdue" would say that they have overstayed.
  const lateLabel =
    useSession().user.role === 'resident' ? t('home.phases.overdue.label') : t('status.overdue');

  return (
    <>
      {isOpen && record.urgent && <Pill icon="alarm-light" tone="red" label={t('inbox.urgent')} />}
      {isOverdue && <Pill icon="clock-alert-outline" tone="red" label={lateLabel} />}
      {statusPills(record, text).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
      {isOpen && record.chased && <Pill {...REASON_LOOKS.chased} label={t('inbox.events.chased')} />}
    </>
  );
}
