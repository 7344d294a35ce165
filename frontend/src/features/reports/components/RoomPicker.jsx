import { useState } from 'react';
import { Dialog, ListCard, ListRow, QueryState, SearchBar, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useResource } from '../../../services/server/useResource';
import { placeOf } from '../usePlaces';

const SHOWN = 30;

export function RoomPicker({ onChoose, onClose }) {
  const { t } = useText();
  const [search, setSearch] = useState('');
  const query = useResource('/portfolio/rooms', { q: search || undefined, limit: SHOWN });

  function choose(place) {
    onChoose(place);
    onClose();
  }

  return (
    <Dialog visible title={t('reports.chooseRoom')} onClose={onClose}>
      <SearchBar label={t('reports.searchRooms')} value={search} onChange={setSearch} />
      <QueryState query={query}>
        {({ items, next }) => (
          <>
            {items.length === 0 ? (
              <Text variant="secondary">{t('reports.noRoomFound')}</Text>
            ) : (
              <ListCard>
                {items.map(placeOf).map((place) => (
                  <ListRow key={place.roomId} title={place.placeName} onPress={() => choose(place)} />
                ))}
              </ListCard>
            )}
            {Boolean(next) && <Text variant="secondary">{t('reports.moreRooms')}</Text>}
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
