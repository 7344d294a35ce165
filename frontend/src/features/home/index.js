export { DoorCodeForm } from './components/DoorCodeForm';
export { ExtensionDecision } from './components/ExtensionDecision';
export { CODE_INPUT } from './codeInput';
