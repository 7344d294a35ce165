import { useState } from 'react';
import { ListCard, ListRow, QueryState, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecord } from '../../../services/admin';
import { useToday } from '../../../services/useToday';
import { DoorCodeForm } from '../../home';
import { BlockDialog } from '../../stays';
import { ArchiveRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { RoomDialog } from '../components/RecordDialogs';

export function RoomSettingsScreen({ route, navigation }) {
  const { t, format } = useText();
  const today = useToday();
  const { roomId } = route.params;
  const query = useRecord('rooms', roomId);
  const [isBlocking, setBlocking] = useState(false);
  const open = (name) => () => navigation.navigate(name, { roomId });

  return (
    <Screen
      title={t('admin.room.title', { label: query.data?.label })}
      subtitle={query.data?.propertyName}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(room) => (
          <>
            <ListCard>
              <ListRow
                icon="key-variant"
                tone="green"
                overline={t('admin.room.doorCode')}
                title={room.doorCode}
                subtitle={
                  room.doorCodeChangedAt &&
                  t('admin.room.changed', { time: format.dateAndTime(room.doorCodeChangedAt) })
                }
              />
              <ListRow
                icon="domain"
                tone="blue"
                overline={t('admin.room.contract')}
                title={room.companyName ?? t('admin.noCompany')}
              />
            </ListCard>
            <DoorCodeForm roomId={roomId} />
            <ListCard>
              <EditRow dialog={RoomDialog} room={room} />
              <ListRow icon="calendar-month-outline" title={t('admin.room.stays')} onPress={open('Room')} />
              <ListRow
                icon="clipboard-check-outline"
                title={t('admin.room.checklist')}
                onPress={open('RoomChecklist')}
              />
              <ListRow icon="cancel" title={t('stays.block.title')} onPress={() => setBlocking(true)} />
              <ArchiveRow resource="rooms" record={room} />
            </ListCard>
          </>
        )}
      </QueryState>
      {isBlocking && <BlockDialog roomId={roomId} start={today} onClose={() => setBlocking(false)} />}
    </Screen>
  );
}
