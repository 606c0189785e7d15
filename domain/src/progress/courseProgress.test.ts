import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildCourse, buildProgress, PROPERTY_OPTIONS } from '../testing';
import { getCourseProgress, getLessonStates } from './courseProgress';
import { EMPTY_PROGRESS } from './progressSchema';

describe('getLessonStates', () => {
  it('makes only the first lesson available to a new learner', () => {
    expect(getLessonStates(EMPTY_PROGRESS, buildCourse())).toEqual([
      'available',
      'locked',
      'locked',
    ]);
  });

  it('locks nothing again when a lesson is inserted', () => {
    const progress = buildProgress({ doneLessonIds: ['speed', 'acceleration'] });
    const course = buildCourse({ lessonIds: ['speed', 'inserted', 'acceleration', 'free-fall'] });

    expect(getLessonStates(progress, course)).toEqual(['done', 'available', 'done', 'available']);
  });
});

describe('getCourseProgress', () => {
  it('does not count a removed lesson', () => {
    const progress = buildProgress({ doneLessonIds: ['speed', 'removed'] });

    expect(getCourseProgress(progress, buildCourse())).toEqual({
      doneCount: 1,
      lessonCount: 3,
      nextLessonId: 'acceleration',
      isComplete: false,
    });
  });

  it('names an available next lesson after any edit of an incomplete course', () => {
    const lessonIdLists = fc.shuffledSubarray([...'abcdef']);

    fc.assert(
      fc.property(lessonIdLists, lessonIdLists, (lessonIds, doneLessonIds) => {
        fc.pre(lessonIds.some((id) => !doneLessonIds.includes(id)));
        const course = buildCourse({ lessonIds });
        const progress = buildProgress({ doneLessonIds });
        const { nextLessonId = '' } = getCourseProgress(progress, course);
        expect(getLessonStates(progress, course)[lessonIds.indexOf(nextLessonId)]).toBe(
          'available',
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
