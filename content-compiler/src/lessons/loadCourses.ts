import { join } from 'node:path';

import { type CompiledLesson, compileLesson } from './compileLesson';
import { loadCurriculum, type PlannedCourse } from '../catalogue/loadCurriculum';
import {
  type BuildContext,
  isFullySelected,
  isSelected,
  memoiseLoader,
} from '../sources/buildContext';
import { compileSource } from '../sources/compileSource';
import { listDirectory } from '../sources/files';

export const LESSONS_DIRECTORY = 'lessons';

export interface TitledLesson extends CompiledLesson {
  title: string;
}

export interface CompiledCourse extends Omit<PlannedCourse, 'lessons'> {
  /** Relative to the content directory. */
  directory: string;
  lessons: TitledLesson[];
}

async function loadCourse(context: BuildContext, course: PlannedCourse): Promise<CompiledCourse> {
  const directory = `${LESSONS_DIRECTORY}/${course.id}`;
  const unlistedNames = new Set(listDirectory(join(context.contentDirectory, directory)));
  const missingNames: string[] = [];
  const lessons: TitledLesson[] = [];

  for (const [id, title] of course.lessons) {
    const name = `${id}.yaml`;
    const file = `${directory}/${name}`;
    if (!unlistedNames.delete(name)) {
      missingNames.push(name);
    } else if (isSelected(context, file)) {
      const lesson = await compileSource(context, file, (root) => compileLesson(root, id));
      if (lesson && lesson.steps.length > 0) {
        lessons.push({ ...lesson, title });
      }
    }
  }

  for (const name of unlistedNames) {
    const message = `expected <lessonId>.yaml for a lesson of "${course.id}" in ${course.location.file}`;
    context.diagnostics.push({ file: `${directory}/${name}`, line: 1, message });
  }
  if (missingNames.length > 0 && isFullySelected(context, directory)) {
    const message = `missing lesson files: ${missingNames.join(', ')}`;
    context.diagnostics.push({ file: directory, line: 1, message });
  }
  return { ...course, directory, lessons };
}

/** Compiles the selected lessons, in curriculum order. Omits a course that has none. */
export const loadCourses = memoiseLoader(async (context): Promise<CompiledCourse[]> => {
  const curriculum = await loadCurriculum(context);
  const unlistedIds = new Set(
    listDirectory(join(context.contentDirectory, LESSONS_DIRECTORY)).filter((name) =>
      isSelected(context, `${LESSONS_DIRECTORY}/${name}`),
    ),
  );

  const courses: CompiledCourse[] = [];
  for (const course of curriculum.courses) {
    if (unlistedIds.delete(course.id)) {
      courses.push(await loadCourse(context, course));
    }
  }
  for (const id of unlistedIds) {
    const message = `no valid course has the id "${id}"; check content/curriculum`;
    context.diagnostics.push({ file: `${LESSONS_DIRECTORY}/${id}`, line: 1, message });
  }
  return courses.filter(({ lessons }) => lessons.length > 0);
});
