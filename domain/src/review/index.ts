// Named re-exports let Metro defer ts-fsrs until a card is scheduled.
export { hasReviewedToday, iterateDueLessonIds } from './dueLessons';
export { recordLessonAttempt, recordTaskAnswer } from './recordReview';
export { EMPTY_REVIEWS, type ReviewCard, type Reviews, reviewsSchema } from './reviewSchema';
