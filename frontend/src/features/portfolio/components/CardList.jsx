import { useNavigation } from '@react-navigation/native';
import { CardGrid } from './CardGrid';
import { PropertyCard } from './PropertyCard';
import { RoomCard } from './RoomCard';

/** Properties or rooms as cards. One list shows both, so the search in its `header` keeps the keyboard. */
export function CardList({ showsRooms, rooms, summary, companyId, header, empty, ...roomProps }) {
  const navigation = useNavigation();
  const openProperty = ({ id }) => navigation.navigate('PortfolioProperty', { propertyId: id, companyId });
  const list = showsRooms
    ? { query: rooms, renderCard: (room) => <RoomCard room={room} {...roomProps} /> }
    : {
        query: summary,
        items: summary.data?.properties ?? [],
        renderCard: (item) => <PropertyCard property={item} onPress={() => openProperty(item)} />,
      };
  return <CardGrid {...list} {...{ header, empty }} />;
}
