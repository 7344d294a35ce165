export { HouseNoticesLink } from './components/HouseNoticesLink';
export { KnownFaults } from './components/KnownFaults';
