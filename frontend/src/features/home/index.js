export { DoorCodeForm } from './components/DoorCodeForm';
export { ExtensionDecision } from './components/ExtensionDecision';
