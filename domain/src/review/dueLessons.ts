import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { ReviewCard, Reviews } from './reviewSchema';

export function isCardDue(card: ReviewCard, now: Date): boolean {
  return card.dueAt <= now.getTime();
}

/** A lesson's first pass is not a review. */
export function hasReviewedToday({ reviewCard }: Reviews, now: Date): boolean {
  const startTime = startOfDay(now).getTime();
  const endTime = endOfDay(now).getTime();
  return Object.values(reviewCard).some(
    ({ reviewCount, lastReviewAt }) =>
      reviewCount > 1 && lastReviewAt >= startTime && lastReviewAt <= endTime,
  );
}

/** Lessons with missed tasks come first. Within each group the longest overdue comes first. */
export function listDueLessonIds({ reviewCard }: Reviews, now: Date): string[] {
  const dueEntries = Object.entries(reviewCard)
    .map(([lessonId, card]) => ({ lessonId, card }))
    .filter(({ card }) => isCardDue(card, now))
    .sort((left, right) => left.card.dueAt - right.card.dueAt);
  return [
    ...dueEntries.filter(({ card }) => card.missedStepIds.length > 0),
    ...dueEntries.filter(({ card }) => card.missedStepIds.length === 0),
  ].map(({ lessonId }) => lessonId);
}
