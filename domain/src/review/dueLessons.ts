import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { ReviewCard, Reviews } from './reviewSchema';

/** Parallel arrays, so that built-in functions can search `dueTimes` without a callback. */
interface DueLessons {
  lessonIds: string[];
  dueTimes: number[];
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

/** A lazy selection sort that empties its argument. */
function* takeByDueTime({ lessonIds, dueTimes }: DueLessons): Generator<string> {
  while (dueTimes.length > 0) {
    const index = dueTimes.indexOf(Math.min(...dueTimes));
    dueTimes.splice(index, 1);
    yield* lessonIds.splice(index, 1);
  }
}

/**
 * Yields the due lessons among `lessonIds`: those with missed tasks first, and within each group the
 * longest overdue first. Each result takes linear time, which beats sorting for the first few.
 */
export function* iterateDueLessonIds(
  { reviewCard }: Reviews,
  lessonIds: readonly string[],
  now: Date,
): Generator<string> {
  const missedLessons: DueLessons = { lessonIds: [], dueTimes: [] };
  const otherLessons: DueLessons = { lessonIds: [], dueTimes: [] };
  for (const lessonId of lessonIds) {
    const card = reviewCard[lessonId];
    if (card && isCardDue(card, now)) {
      const group = card.missedStepIds.length > 0 ? missedLessons : otherLessons;
      group.lessonIds.push(lessonId);
      group.dueTimes.push(card.dueAt);
    }
  }
  yield* takeByDueTime(missedLessons);
  yield* takeByDueTime(otherLessons);
}
