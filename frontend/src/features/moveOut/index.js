export { MoveOutReview, useReviewColumn } from './components/MoveOutReview';
export { EVENT_LOOKS } from './looks';
export { answerPills, findingPills, RowFacts } from './rowMarks';
export { usePrefetchMoveOut } from './usePrefetchMoveOut';
