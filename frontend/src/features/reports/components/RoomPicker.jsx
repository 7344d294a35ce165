import { fold } from '@tenant-housing/common/text/fold';
import { useMemo, useState } from 'react';
import { Dialog, ListCard, ListRow, QueryState, SearchBar, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useReportPlaces } from '../../../services/reportPlaces';
import { useResource } from '../../../services/server/useResource';
import { placesIn } from '../usePlaces';

const SHOWN = 30;

const sharedAreasFirst = (one, other) => Boolean(one.roomId) - Boolean(other.roomId);

/** Names of places are searched on the device, so that this works offline. The server adds a person's room. */
function useMatches(properties, search) {
  const { t } = useText();
  const places = useMemo(
    () =>
      (properties ?? [])
        .flatMap((property) => placesIn(property, t))
        .map((place) => [fold(place.placeName), place]),
    [properties, t],
  );
  const options = { enabled: Boolean(search), meta: { persist: false } };
  const rooms = useResource('/portfolio/rooms', { q: search, limit: SHOWN }, options).data?.items;
  const foundIds = new Set(rooms?.map(({ id }) => id));
  const words = fold(search).split(' ');
  return places
    .filter(([name, { roomId }]) => foundIds.has(roomId) || words.every((word) => name.includes(word)))
    .map(([, place]) => place)
    .sort(sharedAreasFirst);
}

export function RoomPicker({ onChoose, onClose }) {
  const { t } = useText();
  const [search, setSearch] = useState('');
  const query = useReportPlaces();
  const matches = useMatches(query.data?.items, search);

  function choose(place) {
    onChoose(place);
    onClose();
  }

  return (
    <Dialog visible title={t('reports.chooseRoom')} onClose={onClose}>
      <SearchBar label={t('reports.searchRooms')} value={search} onChange={setSearch} />
      <QueryState query={query}>
        {() => (
          <>
            {matches.length === 0 ? (
              <Text variant="secondary">{t('reports.noRoomFound')}</Text>
            ) : (
              <ListCard>
                {matches.slice(0, SHOWN).map((place) => (
                  <ListRow
                    key={place.roomId ?? place.propertyId}
                    icon={place.roomId ? 'door' : 'home-group'}
                    tone={place.roomId ? 'neutral' : 'green'}
                    title={place.placeName}
                    onPress={() => choose(place)}
                  />
                ))}
              </ListCard>
            )}
            {matches.length > SHOWN && <Text variant="secondary">{t('reports.moreRooms')}</Text>}
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
