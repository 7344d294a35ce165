import { ArrivalsScreen } from './screens/ArrivalsScreen';
import { PeopleScreen } from './screens/PeopleScreen';
import { PortfolioScreen } from './screens/PortfolioScreen';
import { RoomScreen } from './screens/RoomScreen';

const roles = ['company', 'staff'];

export default [
  { name: 'Portfolio', path: 'portfolio', roles, getComponent: () => PortfolioScreen },
  { name: 'PortfolioProperty', path: 'portfolio/:propertyId', roles, getComponent: () => PortfolioScreen },
  { name: 'Arrivals', path: 'arrivals', roles, getComponent: () => ArrivalsScreen },
  { name: 'Room', path: 'rooms/:roomId', roles, getComponent: () => RoomScreen },
  { name: 'People', path: 'people', roles, getComponent: () => PeopleScreen },
];
