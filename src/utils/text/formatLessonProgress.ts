import type { CourseProgress } from '@tawny/domain/progress';

import { formatCount } from './formatCount';

/** For example "3 of 10 lessons done", or "10 lessons" before the first is done. */
export function formatLessonProgress({
  doneCount,
  lessonCount,
}: Pick<CourseProgress, 'doneCount' | 'lessonCount'>): string {
  const total = formatCount(lessonCount, 'lesson');
  return doneCount > 0 ? `${doneCount} of ${total} done` : total;
}
