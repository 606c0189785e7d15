import { describe, expect, it } from 'vitest';

import { applyPlacement, recommendCourse } from './applyPlacement';
import { createCatalogue } from '../content';
import { completeLesson, getCourseProgress, getStats } from '../progress';
import { buildCataloguePack, buildCourse, buildLesson, buildProgress } from '../testing';
import { LESSON_IDS, simulatePlacement } from './testing/simulatePlacement';

const NOW = new Date(2027, 2, 10, 19);
const COURSE = buildCourse({ level: 3, lessonIds: LESSON_IDS });
const CATALOGUE = createCatalogue(
  buildCataloguePack({
    courses: [1, 2, 3, 4, 5].map((level) =>
      buildCourse({ id: `level-${level}`, level, lessonIds: [`only-${level}`] }),
    ),
  }),
);

function runPlacement(knownBandCount, progress = buildProgress()) {
  const { test } = simulatePlacement((bandIndex) => bandIndex < knownBandCount);
  return applyPlacement(progress, test, NOW);
}

describe('applyPlacement', () => {
  it('marks the lessons before the first failed band as done', () => {
    const { progress } = runPlacement(2);

    expect(getCourseProgress(progress, COURSE)).toMatchObject({
      doneCount: 4,
      nextLessonId: 'lesson-4',
    });
  });

  it('awards no feathers, XP, badge or streak', () => {
    const { progress } = runPlacement(5);

    expect(getStats(progress, NOW)).toEqual(getStats(buildProgress(), NOW));
  });

  it.each([0, 2])('keeps six passed lessons unchanged after %i passed bands', (bandCount) => {
    const previousProgress = buildProgress({ doneLessonIds: LESSON_IDS.slice(0, 6) });

    expect(runPlacement(bandCount, previousProgress).progress).toEqual(previousProgress);
  });

  it('leaves the reward of a skipped lesson for its first real pass', () => {
    const { progress } = runPlacement(1);
    const lesson = buildLesson({ id: 'lesson-0' });

    const result = completeLesson(progress, { lesson, course: COURSE, correctCount: 4, now: NOW });

    expect(result.feathersEarned).toBe(10);
  });
});

describe('recommendCourse', () => {
  it.each([
    ['level-4', 5],
    ['level-2', 0],
    [undefined, 3],
  ])('recommends %s after %i passed bands of a level 3 course', (expectedId, bandCount) => {
    expect(recommendCourse(CATALOGUE, COURSE, runPlacement(bandCount))?.id).toBe(expectedId);
  });

  it('passes over a course that is already complete', () => {
    const result = runPlacement(5, buildProgress({ doneLessonIds: ['only-4'] }));

    expect(recommendCourse(CATALOGUE, COURSE, result).id).toBe('level-5');
  });
});
