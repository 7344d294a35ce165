export { CompanyField } from './components/CompanyField';
export { CrewPanel } from './components/CrewPanel';
export { OverlapNotice } from './components/OverlapNotice';
export { PeriodFields } from './components/PeriodFields';
export { EmailField, NameField, PersonFields, PhoneField } from './components/PersonFields';
export { ProjectField } from './components/ProjectField';
export { RoomPicker } from './components/RoomPicker';
export { WeekChips } from './components/WeekChips';
export { announceInvite, announceInvites } from './inviteForm';
