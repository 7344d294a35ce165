import { useNavigation } from '@react-navigation/native';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { Button } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChecklistsAhead, useRoomsInNeed } from '../../../services/checklists';

/** Offline the list still holds the rooms just finished, so only those after this one count. */
function nextAfter(rooms, roomId, propertyName) {
  const later = rooms
    .slice(rooms.findIndex(({ id }) => id === roomId) + 1)
    .filter((room) => room.itemCount > 0);
  return later.find((room) => room.propertyName === propertyName) ?? later[0];
}

/** Leads from a finished room to the next that needs photos, in the same building while it has one. */
export function NextRoomButton({ roomId, propertyName }) {
  const { t } = useText();
  const navigation = useNavigation();
  const next = nextAfter(useRoomsInNeed(), roomId, propertyName);
  useChecklistsAhead(next ? [next] : []);
  if (!next) {
    return (
      <Button size="large" icon="check" label={t('checklists.capture.done')} onPress={navigation.goBack} />
    );
  }
  return (
    <Button
      size="large"
      icon="arrow-right"
      label={t('checklists.capture.next', { place: nameOfRoom(next) })}
      onPress={() => navigation.replace('ReferenceCapture', { roomId: next.id })}
    />
  );
}
