export { iconOf, SERVICE_ICONS, STATUS_LOOKS } from './caseLooks';
export { StaffDialog } from './components/AssignDialog';
export { CaseDetail } from './components/CaseDetail';
export { CaseRow } from './components/CaseRow';
