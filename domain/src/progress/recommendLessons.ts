import { getCourseProgress } from './courseProgress';
import { isLessonDone } from './lessonScore';
import type { Progress } from './progressSchema';
import type { Catalogue, Course, LessonSummary } from '../content';

/** How many subjects are offered when neither progress nor the selection yields a lesson. */
const DEFAULT_SUBJECT_COUNT = 3;

function findIncompleteCourse(progress: Progress, courses: Course[]): Course | undefined {
  return courses.find((course) => !getCourseProgress(progress, course).isComplete);
}

/** The subject's first incomplete course after `course`, or else its first one before it. */
export function findNextCourse(
  catalogue: Catalogue,
  progress: Progress,
  course: Course,
): Course | undefined {
  const courses = catalogue.listCourses(course.subjectId);
  const courseIndex = courses.findIndex(({ id }) => id === course.id);
  return findIncompleteCourse(progress, [
    ...courses.slice(courseIndex + 1),
    ...courses.slice(0, courseIndex),
  ]);
}

/** Started courses, most recently worked first, each complete one replaced by its next course. */
function listCurrentCourses(catalogue: Catalogue, progress: Progress): Course[] {
  return catalogue.courses
    .flatMap((course) => {
      const timestamps = course.lessonIds.flatMap((id) => progress.lesson[id]?.updatedAt ?? []);
      return timestamps.length > 0 ? [{ course, updatedAt: Math.max(...timestamps) }] : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .flatMap(({ course }) =>
      getCourseProgress(progress, course).isComplete
        ? (findNextCourse(catalogue, progress, course) ?? [])
        : course,
    );
}

/** The first incomplete course of every subject. */
function listEntryCourses(catalogue: Catalogue, progress: Progress): Course[] {
  return catalogue.subjects.flatMap(
    ({ id }) => findIncompleteCourse(progress, catalogue.listCourses(id)) ?? [],
  );
}

/**
 * The next lesson of each current course, then the first lesson of each other selected subject.
 * The result is empty only when the whole catalogue is done.
 */
export function recommendLessons(
  catalogue: Catalogue,
  progress: Progress,
  selectedSubjectIds: readonly string[],
): LessonSummary[] {
  const currentCourses = listCurrentCourses(catalogue, progress);
  const currentSubjectIds = new Set(currentCourses.map(({ subjectId }) => subjectId));
  const entryCourses = listEntryCourses(catalogue, progress);
  const selectedCourses = entryCourses.filter(
    ({ subjectId }) => selectedSubjectIds.includes(subjectId) && !currentSubjectIds.has(subjectId),
  );
  const courses = [...new Set([...currentCourses, ...selectedCourses])];

  return (courses.length > 0 ? courses : entryCourses.slice(0, DEFAULT_SUBJECT_COUNT)).flatMap(
    (course) => catalogue.listLessons(course).find(({ id }) => !isLessonDone(progress, id)) ?? [],
  );
}
