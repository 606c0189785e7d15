import { getBestScore, isLessonDone, type LessonProgress, type LessonState } from './lessonScore';
import type { Progress } from './progressSchema';
import type { Course } from '../content';

export interface CourseProgress {
  doneCount: number;
  lessonCount: number;
  /** The first lesson that is not done. It is always available. */
  nextLessonId: string | undefined;
  isComplete: boolean;
}

function getLessonState(progress: Progress, course: Course, lessonId: string): LessonState {
  if (isLessonDone(progress, lessonId)) return 'done';
  const previousId = course.lessonIds[course.lessonIds.indexOf(lessonId) - 1];
  return previousId === undefined || isLessonDone(progress, previousId) ? 'available' : 'locked';
}

/** Parallel to `course.lessonIds`. */
export function getLessonStates(progress: Progress, course: Course): LessonState[] {
  return course.lessonIds.map((lessonId) => getLessonState(progress, course, lessonId));
}

export function getLessonProgress(
  progress: Progress,
  course: Course,
  lessonId: string,
): LessonProgress {
  return {
    lessonId,
    state: getLessonState(progress, course, lessonId),
    bestScore: getBestScore(progress, lessonId),
    completedAt: progress.lesson[lessonId]?.completedAt,
  };
}

export function getCourseProgress(progress: Progress, course: Course): CourseProgress {
  const remainingIds = course.lessonIds.filter((lessonId) => !isLessonDone(progress, lessonId));
  return {
    doneCount: course.lessonIds.length - remainingIds.length,
    lessonCount: course.lessonIds.length,
    nextLessonId: remainingIds[0],
    isComplete: remainingIds.length === 0,
  };
}
