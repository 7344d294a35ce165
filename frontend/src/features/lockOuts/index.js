export { AskToBeLetIn } from './components/AskToBeLetIn';
export { LockOutAlerts } from './components/LockOutAlerts';
