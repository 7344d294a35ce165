import { forResidents, forStaff } from '../../utils/routes';
import { AskToExtendScreen } from './screens/AskToExtendScreen';
import { CantGetInScreen } from './screens/CantGetInScreen';
import { HomeScreen } from './screens/HomeScreen';
import { PropertyFactsScreen } from './screens/PropertyFactsScreen';

export default [
  forResidents('Home', 'home', () => HomeScreen),
  forResidents('CantGetIn', 'stays/:stayId/help', () => CantGetInScreen),
  forResidents('AskToExtend', 'stays/:stayId/extend', () => AskToExtendScreen),
  forStaff('PropertyFacts', 'properties/:propertyId/facts', () => PropertyFactsScreen),
];
