import { Button, ChipRow, ListRow, MenuChip, PagedList, Pill, Screen, Text } from '../../../components';
import { LANGUAGE_PACKS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { useDocuments } from '../../../services/documents';
import { usePropertyOptions } from '../../../services/options';

export function ManageDocumentsScreen({ route, navigation }) {
  const { t } = useText();
  const { propertyId } = route.params ?? {};
  const query = useDocuments({ propertyId });
  const properties = usePropertyOptions();

  return (
    <Screen
      title={t('documents.title')}
      scroll={false}
      top={
        <ChipRow>
          <MenuChip
            icon="office-building-outline"
            label={t('documents.property')}
            options={[{ value: undefined, label: t('documents.allProperties') }, ...properties]}
            value={propertyId}
            onChange={(chosen) => navigation.setParams({ propertyId: chosen })}
          />
        </ChipRow>
      }
      footer={
        <Button
          size="large"
          icon="plus"
          label={t('documents.new')}
          onPress={() => navigation.navigate('NewDocument', { propertyId })}
        />
      }
    >
      <PagedList
        joined
        query={query}
        empty={{
          icon: 'file-document-outline',
          title: t('documents.emptyTitle'),
          message: t('documents.emptyForStaff'),
        }}
        renderItem={({ item }) => (
          <ListRow
            icon="file-document-outline"
            tone={item.archivedAt ? 'neutral' : 'purple'}
            title={item.title}
            subtitle={t('documents.placeAndVersion', { property: item.propertyName, version: item.version })}
            trailing={
              Boolean(item.archivedAt) && <Pill icon="archive-outline" label={t('documents.archive.done')} />
            }
            onPress={() => navigation.navigate('DocumentOverview', { id: item.id })}
          >
            <Text variant="caption">
              {item.languages.map((language) => LANGUAGE_PACKS[language].name).join(', ')}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
