import { useNavigation } from '@react-navigation/native';
import { PagedList } from '../../../components';
import { hasContent } from '../../../components/QueryState';
import { PropertyCard } from './PropertyCard';
import { RoomCard } from './RoomCard';

/** Properties or rooms as cards. One list shows both, so the search in its `header` keeps the keyboard. */
export function CardList({ showsRooms, rooms, summary, companyId, header, empty, ...roomProps }) {
  const navigation = useNavigation();
  const openProperty = ({ id }) => navigation.navigate('PortfolioProperty', { propertyId: id, companyId });
  const list = showsRooms
    ? { query: rooms, renderItem: ({ item }) => <RoomCard key={item.id} room={item} {...roomProps} /> }
    : {
        query: summary,
        items: hasContent(summary) ? summary.data.properties : [],
        renderItem: ({ item }) => <PropertyCard property={item} onPress={() => openProperty(item)} />,
      };
  return <PagedList {...list} {...{ header, empty }} gap={10} />;
}
