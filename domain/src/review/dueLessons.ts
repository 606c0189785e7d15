import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { ReviewCard, Reviews } from './reviewSchema';

interface DueLesson {
  lessonId: string;
  dueAt: number;
}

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

function listIdsByDueTime(lessons: DueLesson[]): string[] {
  return lessons.sort((left, right) => left.dueAt - right.dueAt).map(({ lessonId }) => lessonId);
}

/** Lessons with missed tasks come first. Within each group the longest overdue comes first. */
export function listDueLessonIds({ reviewCard }: Reviews, now: Date): string[] {
  const missedLessons: DueLesson[] = [];
  const otherLessons: DueLesson[] = [];
  for (const lessonId of Object.keys(reviewCard)) {
    const card = reviewCard[lessonId];
    if (card && isCardDue(card, now)) {
      const group = card.missedStepIds.length > 0 ? missedLessons : otherLessons;
      group.push({ lessonId, dueAt: card.dueAt });
    }
  }
  return [...listIdsByDueTime(missedLessons), ...listIdsByDueTime(otherLessons)];
}
