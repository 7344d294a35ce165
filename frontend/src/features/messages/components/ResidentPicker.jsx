import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Dialog, EmptyState, ListRow, LoadMore, QueryState, SearchBar } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useResidentSearch } from '../../../services/messages';

export function ResidentPicker({ initialSearch = '', onPick, onClose }) {
  const { t } = useText();
  const [search, setSearch] = useState(initialSearch);
  const query = useResidentSearch(search);

  const row = ({ id, name, email }) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={email}
      onPress={() => onPick(id)}
    />
  );

  return (
    <Dialog visible title={t('messages.new')} onClose={onClose}>
      <SearchBar label={t('messages.search')} value={search} onChange={setSearch} />
      <View style={{ minHeight: 320, marginHorizontal: -12 }}>
        <QueryState query={query}>
          {() =>
            query.items.length > 0 ? (
              query.items.map(row)
            ) : (
              <EmptyState icon="account-search-outline" title={t('messages.noResident')} />
            )
          }
        </QueryState>
        <LoadMore query={query} />
      </View>
    </Dialog>
  );
}
