export { DoorCodeForm } from './components/DoorCodeForm';
export { LockJob } from './components/LockJob';
export { LockRow, PresentCode } from './components/PresentCode';
