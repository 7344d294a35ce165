export { SameAngleCamera } from './camera/SameAngleCamera';
export { ArrivalPill } from './components/ArrivalPill';
export { PhotosDue } from './components/PhotosDue';
