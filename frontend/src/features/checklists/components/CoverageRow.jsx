import { useNavigation } from '@react-navigation/native';
import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ArrivalPill } from './ArrivalPill';

function lookOf({ itemCount, missingCount, retakeCount }) {
  if (itemCount === 0) return { icon: 'format-list-checks', tone: 'neutral' };
  if (retakeCount > 0) return { icon: 'camera-retake', tone: 'amber' };
  return missingCount > 0 ? { icon: 'camera-plus', tone: 'purple' } : { icon: 'check', tone: 'green' };
}

/** A room with what its checklist lacks. It opens the screen where that is put right. */
export function CoverageRow({ room }) {
  const { t } = useText();
  const navigation = useNavigation();
  const needs = dotted([
    room.itemCount === 0 && t('checklists.needs.checklist'),
    room.missingCount > 0 && t('checklists.coverage.lacking', { count: room.missingCount }),
    room.retakeCount > 0 && t('checklists.coverage.retakes', { count: room.retakeCount }),
  ]);
  const route = room.itemCount > 0 ? 'ReferenceCapture' : 'RoomChecklist';
  return (
    <ListRow
      {...lookOf(room)}
      title={nameOfRoom(room)}
      subtitle={needs || t('checklists.capture.complete')}
      trailing={room.nextArrival && <ArrivalPill date={room.nextArrival} />}
      onPress={() => navigation.navigate(route, { roomId: room.id })}
    />
  );
}
