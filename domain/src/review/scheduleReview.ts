import { type Card, createEmptyCard, fsrs, type Grade, State } from 'ts-fsrs';

import type { Schedule } from './reviewSchema';

/** Without short-term steps, no lesson is due again on the day of its review. */
const SCHEDULER = fsrs({ enable_short_term: false });

function restoreCard(schedule: Schedule): Card {
  return {
    ...createEmptyCard(schedule.dueAt),
    state: State.Review,
    last_review: new Date(schedule.lastReviewAt),
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
}

/** `schedule` is undefined for a lesson's first pass. */
export function scheduleReview(schedule: Schedule | undefined, grade: Grade, now: Date): Schedule {
  const previousCard: Card = schedule ? restoreCard(schedule) : createEmptyCard(now);
  const { card } = SCHEDULER.next(previousCard, now, grade);
  return {
    dueAt: card.due.getTime(),
    lastReviewAt: now.getTime(),
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}
