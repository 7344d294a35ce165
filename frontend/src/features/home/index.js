export { DoorCodeForm } from './components/DoorCodeForm';
export { CODE_INPUT } from './codeInput';
