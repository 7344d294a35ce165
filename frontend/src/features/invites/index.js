export { CrewPanel } from './components/CrewPanel';
