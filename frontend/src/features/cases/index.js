export { iconOf, SERVICE_ICONS, STATUS_LOOKS, TYPE_ICONS } from './caseLooks';
export { CaseDetail } from './components/CaseDetail';
export { CaseRow } from './components/CaseRow';
