import { ROLES } from '@tenant-housing/common/rules/limits';
import { ReportDefectScreen } from './screens/ReportDefectScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { RequestServiceScreen } from './screens/RequestServiceScreen';

export default [
  { name: 'Reports', path: 'reports', roles: ['resident'], getComponent: () => ReportsScreen },
  { name: 'ReportDefect', path: 'report', roles: ROLES, getComponent: () => ReportDefectScreen },
  { name: 'RequestService', path: 'request', roles: ROLES, getComponent: () => RequestServiceScreen },
];
