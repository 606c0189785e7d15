import { listPassedBands, type PlacementTest } from './placementTest';
import type { Catalogue, Course } from '../content';
import { getBestScore, getCourseProgress, isLessonDone, type Progress } from '../progress';
import { putRecord } from '../records';

export interface PlacementResult {
  progress: Progress;
  /** The number of lessons that the test newly marked as done. */
  skippedLessonCount: number;
  courseFit: 'tooHard' | 'suitable' | 'tooEasy';
}

function getCourseFit(test: PlacementTest): PlacementResult['courseFit'] {
  const passedBandCount = listPassedBands(test).length;
  if (passedBandCount === 0) return 'tooHard';
  return passedBandCount === test.bands.length ? 'tooEasy' : 'suitable';
}

/** Marks the lessons before the first failed band as done. It awards and undoes nothing. */
export function applyPlacement(
  progress: Progress,
  test: PlacementTest,
  now: Date,
): PlacementResult {
  const skippedIds = listPassedBands(test)
    .flatMap(({ lessonIds }) => lessonIds)
    .filter((lessonId) => !isLessonDone(progress, lessonId));
  let { lesson } = progress;
  for (const lessonId of skippedIds) {
    const fields = { state: 'done', bestScore: getBestScore(progress, lessonId) } as const;
    lesson = putRecord(lesson, lessonId, fields, now);
  }
  return {
    progress: { ...progress, lesson },
    skippedLessonCount: skippedIds.length,
    courseFit: getCourseFit(test),
  };
}

/** The subject's nearest incomplete course of a higher or lower level, if `course` does not fit. */
export function recommendCourse(
  catalogue: Catalogue,
  course: Course,
  { progress, courseFit }: PlacementResult,
): Course | undefined {
  const courses = catalogue
    .listCourses(course.subjectId)
    .filter((candidate) => !getCourseProgress(progress, candidate).isComplete);
  switch (courseFit) {
    case 'tooEasy':
      return courses.find(({ level }) => level > course.level);
    case 'tooHard':
      return courses.findLast(({ level }) => level < course.level);
    case 'suitable':
      return undefined;
  }
}
