export { DoorCodeForm } from './components/DoorCodeForm';
export { LockJob } from './components/LockJob';
export { LockRow } from './components/PresentCode';
