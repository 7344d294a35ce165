export { MoveOutReview, useReviewColumn } from './components/MoveOutReview';
export { usePrefetchMoveOut } from './usePrefetchMoveOut';
