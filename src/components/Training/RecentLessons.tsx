import type { ReactNode } from 'react';

import { useCatalogue } from '../../context/ContentContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { SuggestedLessons } from '../Home/SuggestedLessons';

const MAX_LESSON_COUNT = 4;

/** Links to the most recently passed lessons. A lesson skipped by placement has no `completedAt`. */
export function RecentLessons(): ReactNode {
  const catalogue = useCatalogue();
  const lessons = Object.entries(useProgress().lesson)
    .flatMap(([id, { completedAt }]) =>
      completedAt ? [{ id, timeMs: Date.parse(completedAt) }] : [],
    )
    .sort((first, second) => second.timeMs - first.timeMs)
    .slice(0, MAX_LESSON_COUNT)
    .flatMap(({ id }) => catalogue.findLesson(id) ?? []);
  return <SuggestedLessons title="Or replay a lesson" lessons={lessons} />;
}
