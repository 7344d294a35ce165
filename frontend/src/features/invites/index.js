export { CompanyField } from './components/CompanyField';
export { CrewPanel } from './components/CrewPanel';
export { OverlapNotice } from './components/OverlapNotice';
export { PeriodFields } from './components/PeriodFields';
export { PersonFields } from './components/PersonFields';
export { RoomPicker } from './components/RoomPicker';
export { WeekChips } from './components/WeekChips';
