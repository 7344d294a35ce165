import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Row, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useToday } from '../../../services/server/useToday';
import { useMarkArrived } from '../../../services/stays';
import { StayDialog } from '../dialogs/StayDialog';
import { isAwaited } from '../looks';

/**
 * Arrived and No-show, for a stay that has begun with its arrival unconfirmed; otherwise nothing. A no-show leads
 * to its stay, where the room can be given to someone else.
 */
export function ArrivalButtons({ stay, style }) {
  const { t } = useText();
  const navigation = useNavigation();
  const isStaff = useSession().user.role === 'staff';
  const attempt = useAttempt();
  const arrival = useMarkArrived(stay.id);
  const [isAsking, setAsking] = useState(false);
  if (!isAwaited(stay, useToday())) return null;

  const name = stay.userName;
  const labelled = (label) => ({ label, 'aria-label': `${label}: ${name}` });
  return (
    <Row wrap style={style}>
      <Button
        variant="tonal"
        icon="check"
        {...labelled(t('stays.arrival.mark'))}
        busy={arrival.isPending}
        onPress={() => attempt(arrival.run(), t('stays.arrival.done', { name }))}
      />
      {(isStaff || !stay.hasMovedIn) && (
        <Button variant="outline" {...labelled(t('stays.noShow.name'))} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <StayDialog
          stayId={stay.id}
          action="noShow"
          onReplaced={(stayId) => navigation.navigate('Stay', { stayId })}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
