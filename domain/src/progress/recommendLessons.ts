import { getCourseProgress } from './courseProgress';
import { isLessonDone } from './lessonScore';
import type { Progress } from './progressSchema';
import type { Catalogue, Course, LessonSummary } from '../content';

/** How many subjects are offered when neither progress nor the selection yields a lesson. */
const DEFAULT_SUBJECT_COUNT = 3;

type CoursesBySubjectId = Map<string, Course[]>;

function listIncompleteCourses(
  catalogue: Catalogue,
  progress: Progress,
  subjectId: string,
): Course[] {
  return catalogue
    .listCourses(subjectId)
    .filter((course) => !getCourseProgress(progress, course).isComplete);
}

/** The first of `candidates` at or after `startIndex` in `courses`, or else the first of all. */
function findCourseFromIndex(
  { courses }: Catalogue,
  candidates: Course[],
  startIndex: number,
): Course | undefined {
  return candidates.find((course) => courses.includes(course, startIndex)) ?? candidates[0];
}

/** The subject's first incomplete course after `course`, or else its first one before it. */
export function findNextCourse(
  catalogue: Catalogue,
  progress: Progress,
  course: Course,
): Course | undefined {
  const candidates = listIncompleteCourses(catalogue, progress, course.subjectId).filter(
    ({ id }) => id !== course.id,
  );
  const courseIndex = catalogue.courses.findIndex(({ id }) => id === course.id);
  return findCourseFromIndex(catalogue, candidates, courseIndex);
}

/** Started courses, most recently worked first, each complete one replaced by its next course. */
function listCurrentCourses(
  catalogue: Catalogue,
  progress: Progress,
  incompleteCourses: CoursesBySubjectId,
): Course[] {
  return catalogue.courses
    .flatMap((course, index) => {
      const timestamps = course.lessonIds.flatMap((id) => progress.lesson[id]?.updatedAt ?? []);
      return timestamps.length > 0 ? [{ course, index, updatedAt: Math.max(...timestamps) }] : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .flatMap(({ course, index }) => {
      const candidates = incompleteCourses.get(course.subjectId) ?? [];
      return candidates.includes(course)
        ? course
        : (findCourseFromIndex(catalogue, candidates, index) ?? []);
    });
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
  const incompleteCourses: CoursesBySubjectId = new Map(
    catalogue.subjects.map(({ id }) => [id, listIncompleteCourses(catalogue, progress, id)]),
  );
  const currentCourses = listCurrentCourses(catalogue, progress, incompleteCourses);
  const currentSubjectIds = new Set(currentCourses.map(({ subjectId }) => subjectId));
  const entryCourses = [...incompleteCourses.values()].flatMap(([course]) => course ?? []);
  const selectedCourses = entryCourses.filter(
    ({ subjectId }) => selectedSubjectIds.includes(subjectId) && !currentSubjectIds.has(subjectId),
  );
  const courses = [...new Set([...currentCourses, ...selectedCourses])];

  return (courses.length > 0 ? courses : entryCourses.slice(0, DEFAULT_SUBJECT_COUNT)).flatMap(
    (course) => catalogue.listLessons(course).find(({ id }) => !isLessonDone(progress, id)) ?? [],
  );
}
