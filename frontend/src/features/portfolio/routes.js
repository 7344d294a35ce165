import { forContactsAndStaff } from '../../utils/routes';
import { ArrivalsScreen } from './screens/ArrivalsScreen';
import { PeopleScreen } from './screens/PeopleScreen';
import { PortfolioScreen } from './screens/PortfolioScreen';
import { RoomScreen } from './screens/RoomScreen';

export default [
  forContactsAndStaff('Portfolio', 'portfolio', () => PortfolioScreen),
  forContactsAndStaff('PortfolioProperty', 'portfolio/:propertyId', () => PortfolioScreen),
  forContactsAndStaff('Arrivals', 'arrivals', () => ArrivalsScreen),
  forContactsAndStaff('Room', 'rooms/:roomId', () => RoomScreen),
  forContactsAndStaff('People', 'people', () => PeopleScreen),
];
