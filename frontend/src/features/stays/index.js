export { InviteActions, InvitePill } from './components/InviteState';
export { Readiness } from './components/Readiness';
export { StayPill } from './components/StayPill';
export { BlockDialog } from './dialogs/BlockDialog';
export { canSelect, isReady, occupantName, STAY_LOOKS, stayState } from './looks';
export { SelectChip, useSelectionBar, useStaySelection } from './together/Selection';
