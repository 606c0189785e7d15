import type { Catalogue, Subject } from '../content';
import { isLessonDone, type Progress } from '../progress';

/** An empty `subjectIds` selects every subject. Lessons that placement skipped are included. */
export function listDoneLessonIds(
  catalogue: Catalogue,
  progress: Progress,
  subjectIds: readonly string[],
): string[] {
  return catalogue.courses
    .filter(({ subjectId }) => subjectIds.length === 0 || subjectIds.includes(subjectId))
    .flatMap(({ lessonIds }) => lessonIds.filter((lessonId) => isLessonDone(progress, lessonId)));
}

/** The subjects in which at least one lesson is done. */
export function listTrainableSubjects(catalogue: Catalogue, progress: Progress): Subject[] {
  const subjectIds = new Set(
    catalogue.courses
      .filter(({ lessonIds }) => lessonIds.some((lessonId) => isLessonDone(progress, lessonId)))
      .map(({ subjectId }) => subjectId),
  );
  return catalogue.subjects.filter(({ id }) => subjectIds.has(id));
}
