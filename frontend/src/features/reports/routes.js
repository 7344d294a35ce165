import { ROLES } from '@tenant-housing/common/rules/limits';
import { ReportDefectScreen } from './screens/ReportDefectScreen';
import { RequestServiceScreen } from './screens/RequestServiceScreen';

export default [
  { name: 'ReportDefect', path: 'report', roles: ROLES, component: ReportDefectScreen },
  { name: 'RequestService', path: 'request', roles: ROLES, component: RequestServiceScreen },
];
