export { MoveOutReview } from './components/MoveOutReview';
export { usePrefetchMoveOut } from './usePrefetchMoveOut';
