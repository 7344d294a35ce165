import { ROLES } from '@tenant-housing/common/rules/limits';
import { ReportDefectScreen } from './screens/ReportDefectScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { RequestServiceScreen } from './screens/RequestServiceScreen';

export default [
  { name: 'Reports', path: 'reports', roles: ['resident'], component: ReportsScreen },
  { name: 'ReportDefect', path: 'report', roles: ROLES, component: ReportDefectScreen },
  { name: 'RequestService', path: 'request', roles: ROLES, component: RequestServiceScreen },
];
