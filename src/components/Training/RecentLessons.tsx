import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/progress/useProgress';
import { LessonChips } from '../LessonChips';
import { Section } from '../Section';

const MAX_LESSON_COUNT = 6;

/** Links to the most recently passed lessons. A lesson skipped by placement has no `completedAt`. */
export function RecentLessons(): ReactNode {
  const lessonIds = Object.entries(useProgress().lesson)
    .flatMap(([id, { completedAt }]) =>
      completedAt ? [{ id, timeMs: Date.parse(completedAt) }] : [],
    )
    .sort((first, second) => second.timeMs - first.timeMs)
    .slice(0, MAX_LESSON_COUNT)
    .map(({ id }) => id);
  if (lessonIds.length === 0) {
    return null;
  }
  return (
    <Section title="Or replay a lesson">
      <LessonChips lessonIds={lessonIds} />
    </Section>
  );
}
