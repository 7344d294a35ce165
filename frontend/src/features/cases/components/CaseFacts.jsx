import { useNavigation } from '@react-navigation/native';
import { isLiveLockOut, isOpenStatus, REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Button, Icon, ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { dial } from '../../../utils/dial';
import { partsOf } from '../kindParts';
import { AssignDialog } from './AssignDialog';
import { ScheduleDialog } from './ScheduleDialog';

const Fact = ({ icon, label, value, action, onPress }) => (
  <ListRow
    leading={<Icon name={icon} />}
    overline={label}
    title={value}
    onPress={onPress}
    trailing={action && <Button variant="text" {...action} />}
  />
);

/** The ways from a case to where it is often settled: the resident, their stay and their room. */
function useLinks(record) {
  const { t } = useText();
  const navigation = useNavigation();
  const { id: readerId, role } = useSession().user;
  if (role === 'resident') return [];

  const { stayId, roomId, reporterId, reporterName, reporterPhone, events } = record;
  const isStaff = role === 'staff';
  const isByResident = events.some(
    ({ byUserId, byRole }) => byUserId === reporterId && byRole === 'resident',
  );
  const to = (screen, params) => () => navigation.navigate(screen, params);
  return [
    isByResident && {
      icon: 'account-outline',
      value: reporterName,
      onPress: to('Person', { userId: reporterId }),
    },
    // A review has this link above it.
    stayId &&
      !partsOf(record).Review && {
        icon: 'bed-outline',
        value: t('stays.title'),
        onPress: to('Stay', { stayId }),
      },
    roomId &&
      (isStaff || !stayId) && {
        icon: 'door',
        label: t('portfolio.columns.room'),
        value: placeName(record),
        onPress: to('Room', { roomId }),
      },
    isStaff &&
      isByResident &&
      !record.reporterErasedAt && {
        icon: 'message-text-outline',
        value: t('inbox.writeTo', { name: reporterName }),
        onPress: to('Thread', { userId: reporterId }),
      },
    // A lock-out has a call button under its title.
    reporterPhone &&
      !(isStaff && isLiveLockOut(record)) &&
      reporterId !== readerId && {
        icon: 'phone-outline',
        label: !isByResident && reporterName,
        value: t('home.help.call', { phone: reporterPhone }),
        onPress: () => dial(reporterPhone),
      },
  ];
}

export function CaseFacts({ record }) {
  const { t, format } = useText();
  const [dialog, setDialog] = useState(null);
  const { type, location, requestedEnd, grantedEnd, assigneeName } = record;
  const { preferredDate, scheduledDate } = record.status === 'cancelled' ? {} : record;
  const isOpen = isOpenStatus(record.status);
  const mayPlan = useSession().user.role === 'staff' && isOpen;
  const isReport = REPORT_TYPES.includes(type);
  const links = useLinks(record);
  const close = () => setDialog(null);

  const facts = [
    location && {
      icon: 'map-marker-outline',
      label: record.roomId ? t('reports.defect.location') : t('reports.defect.sharedLocation'),
      value: location,
    },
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
    grantedEnd && {
      icon: 'calendar-check',
      label: t('inbox.grantedEnd'),
      value: format.fullDate(grantedEnd),
    },
    (assigneeName || mayPlan || (isReport && isOpen)) && {
      icon: 'account-hard-hat-outline',
      label: t('inbox.columns.assignee'),
      value: assigneeName ?? t('inbox.nobodyYet'),
      action: mayPlan && { label: t('inbox.assign'), onPress: () => setDialog('assign') },
    },
    (scheduledDate || (mayPlan && isReport && !record.lockOut)) && {
      icon: 'calendar-check-outline',
      label: t('inbox.columns.scheduled'),
      value: scheduledDate ? format.fullDate(scheduledDate) : t('inbox.noDateYet'),
      action: mayPlan && { label: t('inbox.steps.schedule'), onPress: () => setDialog('schedule') },
    },
    ...links,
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
      {dialog === 'schedule' && <ScheduleDialog record={record} onClose={close} />}
    </>
  );
}
