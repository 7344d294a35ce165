import { forEveryone, forResidents } from '../../utils/routes';
import { ReportDefectScreen } from './screens/ReportDefectScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { RequestServiceScreen } from './screens/RequestServiceScreen';

export default [
  forResidents('Reports', 'reports', () => ReportsScreen),
  forEveryone('ReportDefect', 'report', () => ReportDefectScreen),
  forEveryone('RequestService', 'request', () => RequestServiceScreen),
];
