export { ArrivalButtons } from './components/ArrivalButtons';
export { InviteActions, InvitePill } from './components/InviteState';
export { MissingChecks, Readiness } from './components/Readiness';
export { StayPill } from './components/StayPill';
export { BlockDialog } from './dialogs/BlockDialog';
export { StayDialog } from './dialogs/StayDialog';
export {
  canSelect,
  isAwaited,
  isByNameAlone,
  listPeriods,
  needsWork,
  occupantName,
  STAY_LOOKS,
  stayState,
} from './looks';
export { SelectChip, useSelectionBar, useStaySelection } from './bulk/Selection';
