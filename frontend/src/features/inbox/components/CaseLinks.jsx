import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';

/** The ways from a case to where it is often settled: its stay, its room, and the resident's thread. */
export function CaseLinks({ record: { type, stayId, roomId, reporterId, reporterName, events } }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { role } = useSession().user;
  if (role === 'resident') return null;

  const isStaff = role === 'staff';
  // A move-out has this link above its review.
  const hasStayLink = Boolean(stayId) && type !== 'move_out';
  const isByResident = events.some(
    ({ byUserId, byRole }) => byUserId === reporterId && byRole === 'resident',
  );
  const link = (icon, label, ...to) => (
    <Button variant="text" icon={icon} label={label} onPress={() => navigation.navigate(...to)} />
  );
  return (
    <Row wrap gap={0}>
      {hasStayLink && link('bed-outline', t('stays.title'), 'Stay', { stayId })}
      {(isStaff || !stayId) && link('door', t('portfolio.columns.room'), 'Room', { roomId })}
      {isStaff &&
        isByResident &&
        link('message-text-outline', t('inbox.writeTo', { name: reporterName }), 'Thread', {
          userId: reporterId,
        })}
    </Row>
  );
}
