import { ArrivalsScreen } from './screens/ArrivalsScreen';
import { PeopleScreen } from './screens/PeopleScreen';
import { PortfolioScreen } from './screens/PortfolioScreen';
import { RoomScreen } from './screens/RoomScreen';

const roles = ['company', 'staff'];

export default [
  { name: 'Portfolio', path: 'portfolio', roles, component: PortfolioScreen },
  { name: 'PortfolioProperty', path: 'portfolio/:propertyId', roles, component: PortfolioScreen },
  { name: 'Arrivals', path: 'arrivals', roles, component: ArrivalsScreen },
  { name: 'Room', path: 'rooms/:roomId', roles, component: RoomScreen },
  { name: 'People', path: 'people', roles, component: PeopleScreen },
];
