import { AskToExtendScreen } from './screens/AskToExtendScreen';
import { CantGetInScreen } from './screens/CantGetInScreen';
import { HomeScreen } from './screens/HomeScreen';
import { PropertyFactsScreen } from './screens/PropertyFactsScreen';

export default [
  { name: 'Home', path: 'home', roles: ['resident'], getComponent: () => HomeScreen },
  { name: 'CantGetIn', path: 'stays/:stayId/help', roles: ['resident'], getComponent: () => CantGetInScreen },
  {
    name: 'AskToExtend',
    path: 'stays/:stayId/extend',
    roles: ['resident'],
    getComponent: () => AskToExtendScreen,
  },
  {
    name: 'PropertyFacts',
    path: 'properties/:propertyId/facts',
    roles: ['staff'],
    getComponent: () => PropertyFactsScreen,
  },
];
