export { iconOf, SERVICE_ICONS, STATUS_LOOKS } from './caseLooks';
export { CaseRow } from './components/CaseRow';
