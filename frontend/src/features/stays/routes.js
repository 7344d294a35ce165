import { forContactsAndStaff } from '../../utils/routes';
import { StayScreen } from './screens/StayScreen';

export default [forContactsAndStaff('Stay', 'stays/:stayId', () => StayScreen)];
