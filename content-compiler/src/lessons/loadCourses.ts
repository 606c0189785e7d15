import { type CompiledLesson, LESSON_JOB } from './compileLesson';
import { loadCurriculum, type PlannedCourse } from '../catalogue/loadCurriculum';
import {
  type BuildContext,
  isFullySelected,
  isSelected,
  memoizeLoader,
} from '../sources/buildContext';
import { compileSources } from '../sources/compileSource';
import { listSourceNames } from '../sources/sourcePaths';

export const LESSONS_DIRECTORY = 'lessons';

export interface TitledLesson extends CompiledLesson {
  title: string;
}

export interface CompiledCourse extends Omit<PlannedCourse, 'lessons'> {
  /** Relative to the content directory. */
  directory: string;
  lessons: TitledLesson[];
}

/** Returns the selected lesson files of `course`, and reports missing and unlisted ones. */
function listLessonFiles(context: BuildContext, course: PlannedCourse): string[] {
  const directory = `${LESSONS_DIRECTORY}/${course.id}`;
  const unlistedNames = new Set(listSourceNames(context, directory));
  const missingNames: string[] = [];
  const files: string[] = [];

  for (const [id] of course.lessons) {
    const name = `${id}.yaml`;
    const file = `${directory}/${name}`;
    if (!unlistedNames.delete(name)) {
      missingNames.push(name);
    } else if (isSelected(context, file)) {
      files.push(file);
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
  return files;
}

function assembleCourse(
  course: PlannedCourse,
  lessonByFile: Map<string, CompiledLesson>,
): CompiledCourse {
  const directory = `${LESSONS_DIRECTORY}/${course.id}`;
  const lessons = course.lessons.flatMap(([id, title]) => {
    const lesson = lessonByFile.get(`${directory}/${id}.yaml`);
    return lesson && lesson.steps.length > 0 ? { ...lesson, title } : [];
  });
  return { ...course, directory, lessons };
}

/** Compiles the selected lessons, in curriculum order. Omits a course that has none. */
export const loadCourses = memoizeLoader(async (context): Promise<CompiledCourse[]> => {
  const curriculum = await loadCurriculum(context);
  const unlistedIds = new Set(
    listSourceNames(context, LESSONS_DIRECTORY).filter((name) =>
      isSelected(context, `${LESSONS_DIRECTORY}/${name}`),
    ),
  );

  const courses = curriculum.courses.filter(({ id }) => unlistedIds.delete(id));
  for (const id of unlistedIds) {
    const message = `no valid course has the id "${id}"; check content/curriculum`;
    context.diagnostics.push({ file: `${LESSONS_DIRECTORY}/${id}`, line: 1, message });
  }
  const files = courses.flatMap((course) => listLessonFiles(context, course));
  const lessonByFile = await compileSources(context, files, LESSON_JOB);
  return courses
    .map((course) => assembleCourse(course, lessonByFile))
    .filter(({ lessons }) => lessons.length > 0);
});
