export { iconOf, REASON_LOOKS, SERVICE_ICONS, STATUS_LOOKS } from './caseLooks';
export { StaffDialog } from './components/AssignDialog';
export { CaseDetail } from './components/CaseDetail';
export { CaseRow } from './components/CaseRow';
export { CaseTimeline } from './components/CaseTimeline';
export { CommentForm } from './components/CommentForm';
export { LockOutActions } from './components/LockOutActions';
export { withWaiting } from './withWaiting';
