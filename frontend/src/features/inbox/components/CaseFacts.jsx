import { isOpenStatus, REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import { Button, Icon, ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { AssignDialog } from './AssignDialog';
import { StepDialog } from './StepDialog';

const Fact = ({ icon, label, value, action }) => (
  <ListRow
    leading={<Icon name={icon} />}
    overline={label}
    title={value}
    trailing={action && <Button variant="text" {...action} />}
  />
);

export function CaseFacts({ record }) {
  const { t, format } = useText();
  const [dialog, setDialog] = useState(null);
  const { type, location, preferredDate, scheduledDate, requestedEnd, assigneeName } = record;
  const isOpen = isOpenStatus(record.status);
  const mayPlan = useSession().user.role === 'staff' && isOpen;
  const isReport = REPORT_TYPES.includes(type);
  const close = () => setDialog(null);

  const facts = [
    location && { icon: 'map-marker-outline', label: t('reports.defect.location'), value: location },
    preferredDate && {
      icon: 'calendar-heart',
      label: t('reports.request.date'),
      value: format.fullDate(preferredDate),
    },
    requestedEnd &&
      !isOpen && {
        icon: 'calendar-plus',
        label: t('inbox.requestedEnd'),
        value: format.fullDate(requestedEnd),
      },
    (assigneeName || mayPlan || (isReport && isOpen)) && {
      icon: 'account-hard-hat-outline',
      label: t('inbox.columns.assignee'),
      value: assigneeName ?? t('inbox.nobodyYet'),
      action: mayPlan && { label: t('inbox.assign'), onPress: () => setDialog('assign') },
    },
    (scheduledDate || (mayPlan && isReport)) && {
      icon: 'calendar-check-outline',
      label: t('inbox.columns.scheduled'),
      value: scheduledDate ? format.fullDate(scheduledDate) : t('inbox.noDateYet'),
      action: mayPlan && { label: t('inbox.steps.schedule'), onPress: () => setDialog('schedule') },
    },
  ].filter(Boolean);
  if (facts.length === 0) return null;

  return (
    <>
      <ListCard>
        {facts.map((fact) => (
          <Fact key={fact.icon} {...fact} />
        ))}
      </ListCard>
      {dialog === 'assign' && <AssignDialog record={record} onClose={close} />}
      {dialog === 'schedule' && (
        <StepDialog
          record={record}
          step="schedule"
          to={type === 'request' ? 'scheduled' : undefined}
          onClose={close}
        />
      )}
    </>
  );
}
