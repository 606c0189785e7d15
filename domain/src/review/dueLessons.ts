import type { ReviewCard, Reviews } from './reviewSchema';

export function isCardDue(card: ReviewCard, now: Date): boolean {
  return card.dueAt <= now.getTime();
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
