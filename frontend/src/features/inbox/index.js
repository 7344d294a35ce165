export { SERVICE_ICONS } from './caseLooks';
export { CaseRow } from './components/CaseRow';
