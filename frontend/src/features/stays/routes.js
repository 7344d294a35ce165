import { StayScreen } from './screens/StayScreen';

export default [
  { name: 'Stay', path: 'stays/:stayId', roles: ['company', 'staff'], getComponent: () => StayScreen },
];
