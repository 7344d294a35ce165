import { nameOfRoom } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { ListCard, ListRow, QueryState, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecord } from '../../../services/admin';
import { useToday } from '../../../services/server/useToday';
import { DoorCodeForm } from '../../locks';
import { BlockDialog } from '../../stays';
import { ArchivedNotice, ArchiveRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { RoomDialog } from '../components/RecordDialogs';

export function RoomSettingsScreen({ route, navigation }) {
  const { t } = useText();
  const today = useToday();
  const { roomId } = route.params;
  const query = useRecord('rooms', roomId);
  const [isBlocking, setBlocking] = useState(false);
  const open = (name) => () => navigation.navigate(name, { roomId });

  return (
    <Screen
      title={
        query.data ? t('admin.room.title', { label: query.data.label }) : t('admin.menu.AdminProperties')
      }
      subtitle={query.data?.propertyName}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(room) => (
          <>
            <ArchivedNotice record={room} />
            <DoorCodeForm roomId={roomId} />
            <ListCard>
              <EditRow
                dialog={RoomDialog}
                room={room}
                subtitle={
                  room.companyName
                    ? t('admin.room.contractWith', { name: room.companyName })
                    : t('admin.noCompany')
                }
              />
              <ListRow icon="calendar-month-outline" title={t('admin.room.stays')} onPress={open('Room')} />
              <ListRow
                icon="clipboard-check-outline"
                title={t('admin.room.checklist')}
                onPress={open('RoomChecklist')}
              />
              <ListRow
                icon="camera-outline"
                title={t('checklists.capture.title')}
                onPress={open('ReferenceCapture')}
              />
              <ListRow icon="cancel" title={t('stays.block.title')} onPress={() => setBlocking(true)} />
              <ArchiveRow resource="rooms" record={room} name={nameOfRoom(room)} />
            </ListCard>
          </>
        )}
      </QueryState>
      {isBlocking && <BlockDialog roomId={roomId} start={today} onClose={() => setBlocking(false)} />}
    </Screen>
  );
}
