import type { StepMedia } from '@tawny/domain/content';

import type { CompiledLesson } from './compileLesson';
import { listTasks } from './listTasks';
import type { CompiledCourse } from './loadCourses';
import { measureOptionLengths } from '../lint/optionLengths';

function formatPercentage(count: number, totalCount: number): string {
  return `${((100 * count) / Math.max(totalCount, 1)).toFixed(1)}%`;
}

function formatCounts(values: string[], { showsShare = false } = {}): string {
  return [...new Set(values)]
    .sort()
    .map((name) => {
      const count = values.filter((value) => value === name).length;
      const share = showsShare ? ` (${formatPercentage(count, values.length)})` : '';
      return `${name} ${count}${share}`;
    })
    .join(', ');
}

function hasMedia({ steps }: CompiledLesson, predicate: (media: StepMedia) => unknown): boolean {
  return steps.some(({ media }) => media && predicate(media));
}

export function summarizeCourses(courses: CompiledCourse[]): string[] {
  if (courses.length === 0) {
    return [];
  }
  const lessons = courses.flatMap(({ subjectId, level, lessons }) =>
    lessons.map((lesson) => ({ ...lesson, subjectId, level })),
  );
  const tasks = listTasks(lessons);
  const interactiveLessons = lessons.filter((lesson) =>
    hasMedia(lesson, ({ figure }) => figure?.kind === 'interactive'),
  );
  const interactiveSubjectIds = new Set(interactiveLessons.map(({ subjectId }) => subjectId));
  const audioLessons = lessons.filter((lesson) => hasMedia(lesson, (media) => media.audioClips));
  const formulaLessons = lessons.filter((lesson) => hasMedia(lesson, (media) => media.formula));
  const taskTypes = tasks.map(({ type }) => type);
  const { tapCount, longestCount, shortestCount, chanceCount } = measureOptionLengths(tasks);
  const [longest, shortest, chance] = [longestCount, shortestCount, chanceCount].map((count) =>
    formatPercentage(count, tapCount),
  );

  return [
    `Lessons: ${lessons.length}; tasks: ${tasks.length}`,
    `Lessons by subject: ${formatCounts(lessons.map(({ subjectId }) => subjectId))}`,
    `Lessons by level: ${formatCounts(lessons.map(({ level }) => `L${level}`))}`,
    `Tasks by type: ${formatCounts(taskTypes, { showsShare: true })}`,
    `Figures by kind: ${formatCounts(lessons.flatMap(({ figureKinds }) => figureKinds))}`,
    `Lessons with an interactive figure: ${interactiveLessons.length} (subjects: ${interactiveSubjectIds.size}); with a formula: ${formulaLessons.length}; with audio: ${audioLessons.length}`,
    `Correct tap option: longest ${longest}, shortest ${shortest}, chance ${chance}`,
  ];
}
