import { View } from 'react-native';
import { ListRow, PagedList, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { isSigned, useOwnDocuments } from '../../../services/documents';
import { DocumentPill } from '../components/DocumentPill';

export function DocumentsScreen({ navigation }) {
  const { t } = useText();
  const query = useOwnDocuments();
  return (
    <Screen title={t('documents.title')} scroll={false}>
      <PagedList
        joined
        query={query}
        items={[...query.items].sort((one, other) => isSigned(one) - isSigned(other))}
        empty={{
          icon: 'file-document-outline',
          title: t('documents.emptyTitle'),
          message: t('documents.emptyMessage'),
        }}
        renderItem={({ item }) => (
          <ListRow
            icon="file-document-outline"
            tone={isSigned(item) ? 'green' : 'amber'}
            title={item.title}
            subtitle={t('documents.placeAndVersion', { property: item.propertyName, version: item.version })}
            onPress={() => navigation.navigate('Document', { id: item.id })}
          >
            <View style={{ marginVertical: 3 }}>
              <DocumentPill document={item} />
            </View>
          </ListRow>
        )}
      />
    </Screen>
  );
}
