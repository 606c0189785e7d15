import { Rating } from 'ts-fsrs';

import { isCardDue } from './dueLessons';
import type { Reviews, Schedule } from './reviewSchema';
import { scheduleReview } from './scheduleReview';
import { type Lesson, listTaskSteps } from '../content';
import { putRecord } from '../records';

interface FinishedAttempt {
  lessonId: string;
  isPassed: boolean;
  missedStepIds: string[];
  now: Date;
}

interface TaskAnswer {
  lesson: Lesson;
  stepId: string;
  isCorrect: boolean;
  now: Date;
}

function putCard(
  reviews: Reviews,
  lessonId: string,
  fields: Schedule & { missedStepIds: string[] },
  now: Date,
): Reviews {
  return { ...reviews, reviewCard: putRecord(reviews.reviewCard, lessonId, fields, now) };
}

/** The first pass creates the lesson's card. A replay of a due lesson counts as its review. */
export function recordLessonAttempt(
  reviews: Reviews,
  { lessonId, isPassed, missedStepIds, now }: FinishedAttempt,
): Reviews {
  const card = reviews.reviewCard[lessonId];
  if (!card && !isPassed) return reviews;

  const passGrade = missedStepIds.length > 0 ? Rating.Hard : Rating.Good;
  const grade = isPassed ? passGrade : Rating.Again;
  const schedule = !card || isCardDue(card, now) ? scheduleReview(card, grade, now) : card;
  return putCard(reviews, lessonId, { ...schedule, missedStepIds }, now);
}

/**
 * Records the answer to a lesson's task in training. A due card is rescheduled by an incorrect
 * answer, or by a correct one that leaves no missed task.
 */
export function recordTaskAnswer(
  reviews: Reviews,
  { lesson, stepId, isCorrect, now }: TaskAnswer,
): Reviews {
  const card = reviews.reviewCard[lesson.id];
  if (!card) return reviews;

  // Starting from the lesson's steps drops the ids that a content update has removed.
  const missedStepIds = listTaskSteps(lesson)
    .map(({ id }) => id)
    .filter((id) => (id === stepId ? !isCorrect : card.missedStepIds.includes(id)));
  const isReviewed = isCardDue(card, now) && (!isCorrect || missedStepIds.length === 0);
  const grade = isCorrect ? Rating.Good : Rating.Again;
  const schedule = isReviewed ? scheduleReview(card, grade, now) : card;
  return putCard(reviews, lesson.id, { ...schedule, missedStepIds }, now);
}
