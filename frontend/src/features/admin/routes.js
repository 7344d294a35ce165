import { forStaff } from '../../utils/routes';
import { AccountsScreen } from './screens/AccountsScreen';
import { CompaniesScreen, CompanyScreen } from './screens/CompanyScreens';
import { FailedMailScreen } from './screens/FailedMailScreen';
import { MoreScreen } from './screens/MoreScreen';
import { PersonScreen } from './screens/PersonScreen';
import { PropertiesScreen, PropertyScreen } from './screens/PropertyScreens';
import { RoomSettingsScreen } from './screens/RoomSettingsScreen';

export default [
  forStaff('More', 'more', () => MoreScreen),
  forStaff('AdminProperties', 'admin/properties', () => PropertiesScreen),
  forStaff('AdminProperty', 'admin/properties/:propertyId', () => PropertyScreen),
  forStaff('AdminRoom', 'admin/rooms/:roomId', () => RoomSettingsScreen),
  forStaff('AdminCompanies', 'admin/companies', () => CompaniesScreen),
  forStaff('AdminCompany', 'admin/companies/:companyId', () => CompanyScreen),
  forStaff('AdminAccounts', 'admin/people', () => AccountsScreen),
  forStaff('AdminPerson', 'admin/people/:userId', () => PersonScreen),
  forStaff('FailedMail', 'admin/mail', () => FailedMailScreen),
];
