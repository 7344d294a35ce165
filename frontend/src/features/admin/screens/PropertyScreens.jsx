import { useState } from 'react';
import { ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecord } from '../../../services/admin';
import { ArchivedNotice, ArchiveRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { PropertyDialog, RoomDialog } from '../components/RecordDialogs';
import { RecordList } from '../components/RecordList';

function ImportRow({ navigation }) {
  const { t } = useText();
  return (
    <ListRow
      icon="file-table-outline"
      title={t('admin.room.import')}
      onPress={() => navigation.navigate('ImportRooms')}
    />
  );
}

export function PropertiesScreen({ navigation }) {
  const { t } = useText();
  const [isAdding, setAdding] = useState(false);
  const open = (propertyId) => navigation.navigate('AdminProperty', { propertyId });
  return (
    <RecordList
      resource="properties"
      title={t('admin.menu.AdminProperties')}
      listTitle={t('today.clock.properties')}
      header={
        <ListCard>
          <ImportRow navigation={navigation} />
        </ListCard>
      }
      renderRow={({ id, name, city }) => (
        <ListRow
          icon="home-city-outline"
          tone="green"
          title={name}
          subtitle={city}
          onPress={() => open(id)}
        />
      )}
      empty={{ icon: 'home-city-outline', title: t('admin.property.none'), message: t('admin.addOrImport') }}
      add={{ label: t('admin.property.add'), onPress: () => setAdding(true) }}
    >
      {isAdding && <PropertyDialog onAdded={({ id }) => open(id)} onClose={() => setAdding(false)} />}
    </RecordList>
  );
}

export function PropertyScreen({ route, navigation }) {
  const { t } = useText();
  const { propertyId } = route.params;
  const query = useRecord('properties', propertyId);
  const [isAdding, setAdding] = useState(false);
  // Rooms are mostly added one after another for the same company.
  const [lastAdded, setLastAdded] = useState(null);

  const property = query.data;
  const header = property && (
    <>
      <ArchivedNotice record={property} />
      <ListCard>
        <EditRow dialog={PropertyDialog} property={property} />
        <ListRow
          icon="door-open"
          title={t('admin.property.facts')}
          onPress={() => navigation.navigate('PropertyFacts', { propertyId })}
        />
        <ImportRow navigation={navigation} />
        <ArchiveRow resource="properties" record={property} />
      </ListCard>
    </>
  );

  return (
    <RecordList
      resource="rooms"
      filters={{ propertyId }}
      title={property?.name ?? t('admin.menu.AdminProperties')}
      subtitle={property?.city}
      parent={query}
      header={header}
      listTitle={t('admin.property.rooms')}
      renderRow={({ id, label, companyName }) => (
        <ListRow
          icon="bed-outline"
          tone="green"
          title={t('admin.room.title', { label })}
          subtitle={companyName ?? t('admin.noCompany')}
          onPress={() => navigation.navigate('AdminRoom', { roomId: id })}
        />
      )}
      empty={{ icon: 'bed-outline', title: t('admin.room.none'), message: t('admin.addOrImport') }}
      add={!property?.archivedAt && { label: t('admin.room.add'), onPress: () => setAdding(true) }}
    >
      {isAdding && (
        <RoomDialog
          room={{ propertyId, contractCompanyId: lastAdded?.contractCompanyId }}
          onAdded={setLastAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </RecordList>
  );
}
