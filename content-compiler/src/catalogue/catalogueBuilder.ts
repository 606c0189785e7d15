import { CATALOGUE_PACK, type Course } from '@tawny/domain/content';

import { CURRICULUM_DIRECTORY, loadCurriculum, SUBJECTS_FILE } from './loadCurriculum';
import type { CompiledLesson, CompiledStep } from '../lessons/compileLesson';
import { type CompiledCourse, loadCourses } from '../lessons/loadCourses';
import { createPack, type PackBuilder } from '../packs/packBuilder';
import { countWords } from '../sources/prose';

const READING_WORDS_PER_MINUTE = 220;
const MINUTES_PER_TASK = 0.25;
const MINUTES_PER_MEDIA_STEP = 0.1;

function estimateStepMinutes({ body, reveal, task, media }: CompiledStep): number {
  const text = [body, reveal, task?.prompt, task?.options, task?.explanation].flat().join(' ');
  return (
    countWords(text) / READING_WORDS_PER_MINUTE +
    (task ? MINUTES_PER_TASK : 0) +
    (media ? MINUTES_PER_MEDIA_STEP : 0)
  );
}

function estimateLessonMinutes({ steps }: CompiledLesson): number {
  return Math.max(1, Math.round(steps.reduce((sum, step) => sum + estimateStepMinutes(step), 0)));
}

function createCourse({ lessons, ...course }: CompiledCourse): Course {
  return {
    ...course,
    lessonIds: lessons.map(({ id }) => id),
    lessonTitles: lessons.map(({ title }) => title),
    lessonMinutes: lessons.map(estimateLessonMinutes),
  };
}

export const catalogueBuilder: PackBuilder = {
  sourcePaths: [SUBJECTS_FILE, CURRICULUM_DIRECTORY],
  async buildPacks(context) {
    const { subjects, courses: plannedCourses } = await loadCurriculum(context);
    const courses = await loadCourses(context);
    const icons = Object.fromEntries(
      [...subjects, ...courses].flatMap((entry) => Object.entries(entry.icons)),
    );
    const catalogue = { subjects, courses: courses.map(createCourse), icons };
    return {
      packs: [createPack(CATALOGUE_PACK, catalogue, CURRICULUM_DIRECTORY)],
      summaryLines: [
        `Subjects: ${subjects.length}; courses: ${courses.length} compiled, ${plannedCourses.length - courses.length} only planned`,
      ],
    };
  },
};
