export { iconOf, SERVICE_ICONS, STATUS_LOOKS } from './caseLooks';
export { CaseDetail } from './components/CaseDetail';
export { CaseRow } from './components/CaseRow';
