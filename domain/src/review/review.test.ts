import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

import { hasReviewedToday, iterateDueLessonIds } from './dueLessons';
import { recordLessonAttempt, recordTaskAnswer } from './recordReview';
import { EMPTY_REVIEWS, reviewsSchema } from './reviewSchema';
import { buildLesson, buildReviewCard } from '../testing';

const NOW = new Date(2026, 0, 5, 12);
const LESSON = buildLesson({ id: 'speed' });
const FUTURE_TIME = addDays(NOW, 9).getTime();

function buildReviews(overrides = {}) {
  return { reviewCard: { speed: buildReviewCard(overrides) } };
}

function finishLesson(reviews, overrides = {}) {
  const attempt = { lessonId: 'speed', isPassed: true, missedStepIds: [], now: NOW };
  return recordLessonAttempt(reviews, { ...attempt, ...overrides });
}

function answerTask(reviews, isCorrect) {
  const answer = { lesson: LESSON, stepId: 'task-1', isCorrect, now: NOW };
  return recordTaskAnswer(reviews, answer).reviewCard.speed;
}

function listDueLessonIds(reviews, now) {
  return [...iterateDueLessonIds(reviews, Object.keys(reviews.reviewCard), now)];
}

describe('recordLessonAttempt', () => {
  it.each([
    [0, []],
    [7, ['speed']],
  ])('%i days after the first pass, the due lessons are %j', (dayCount, expectedIds) => {
    const reviews = finishLesson(EMPTY_REVIEWS);

    expect(listDueLessonIds(reviews, addDays(NOW, dayCount))).toEqual(expectedIds);
  });

  it('stores the missed steps in a card that survives serialisation', () => {
    const reviews = finishLesson(EMPTY_REVIEWS, { missedStepIds: ['task-2'] });

    const { reviewCard } = reviewsSchema.parse(JSON.parse(JSON.stringify(reviews)));

    expect(reviewCard.speed.missedStepIds).toEqual(['task-2']);
  });

  it('creates no card below the pass mark', () => {
    expect(finishLesson(EMPTY_REVIEWS, { isPassed: false })).toBe(EMPTY_REVIEWS);
  });

  it('counts the replay of a due lesson as its review', () => {
    expect(listDueLessonIds(finishLesson(buildReviews()), NOW)).toEqual([]);
  });

  it('keeps the schedule when the clock has moved before the last review', () => {
    const reviews = finishLesson(buildReviews(), { now: new Date(2020, 0, 1) });

    expect(reviews.reviewCard.speed.dueAt).toBe(buildReviewCard().dueAt);
  });
});

describe('recordTaskAnswer', () => {
  it('brings a lesson back sooner after an incorrect answer than after a correct one', () => {
    expect(answerTask(buildReviews(), false).dueAt).toBeLessThan(
      answerTask(buildReviews(), true).dueAt,
    );
  });

  it('keeps a lesson due while another missed task remains', () => {
    const card = answerTask(buildReviews({ missedStepIds: ['task-1', 'task-3'] }), true);

    expect(card).toMatchObject({ missedStepIds: ['task-3'], dueAt: buildReviewCard().dueAt });
  });

  it('ignores a missed step that a content update has removed', () => {
    const card = answerTask(buildReviews({ missedStepIds: ['removed'] }), true);

    expect(card.dueAt).toBeGreaterThan(NOW.getTime());
  });

  it('remembers a miss in a lesson that is not due without rescheduling it', () => {
    const card = answerTask(buildReviews({ dueAt: FUTURE_TIME }), false);

    expect(card).toMatchObject({ missedStepIds: ['task-1'], dueAt: FUTURE_TIME });
  });

  it('creates no card for a lesson that was never passed', () => {
    expect(answerTask(EMPTY_REVIEWS, true)).toBeUndefined();
  });
});

describe('iterateDueLessonIds', () => {
  it('yields lessons with missed tasks first, then the longest overdue', () => {
    const reviewCard = {
      recent: buildReviewCard({ dueAt: 2 }),
      missed: buildReviewCard({ dueAt: 3, missedStepIds: ['task-1'] }),
      oldest: buildReviewCard({ dueAt: 1 }),
    };

    expect(listDueLessonIds({ reviewCard }, NOW)).toEqual(['missed', 'oldest', 'recent']);
  });

  it('keeps the order of lessonIds for equal due times', () => {
    const card = buildReviewCard({ dueAt: 1 });
    const reviewCard = { second: card, first: card };

    const dueIds = [...iterateDueLessonIds({ reviewCard }, ['first', 'second'], NOW)];

    expect(dueIds).toEqual(['first', 'second']);
  });
});

describe('hasReviewedToday', () => {
  it.each([
    [true, 'a review today', buildReviews(), NOW],
    [false, 'a review yesterday', buildReviews(), addDays(NOW, 1)],
    [false, 'a first pass today', EMPTY_REVIEWS, NOW],
  ])('is %s after %s', (expected, _label, reviews, now) => {
    expect(hasReviewedToday(finishLesson(reviews), now)).toBe(expected);
  });
});
