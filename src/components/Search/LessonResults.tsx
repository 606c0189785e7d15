import { LESSON_INDEX_PACK, searchLessons } from '@tawny/domain/search';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { LessonResultRow } from './LessonResultRow';
import { useCatalogue } from '../../context/ContentContext';
import { usePack } from '../../hooks/content/usePack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Grid } from '../Grid';
import { QueryBoundary } from '../QueryBoundary';

interface LessonResultsProps {
  query: string;
  maxCount?: number;
  columnCount?: number;
  /** Shown while `query` is blank. */
  initialState?: ReactNode;
  /** Shown when no lesson fits. */
  emptyState: ReactNode;
}

export function LessonResults({
  query,
  maxCount,
  columnCount = 1,
  initialState,
  emptyState,
}: LessonResultsProps): ReactNode {
  const catalogue = useCatalogue();
  const indexQuery = usePack(LESSON_INDEX_PACK);
  const index = indexQuery.data;
  const debouncedQuery = useDebouncedValue(query.trim());
  const lessons = useMemo(
    () =>
      (index ? searchLessons(index, debouncedQuery) : []).flatMap(
        ({ lessonId }) => catalogue.findLesson(lessonId) ?? [],
      ),
    [catalogue, index, debouncedQuery],
  );

  if (debouncedQuery === '') {
    return initialState;
  }
  if (lessons.length === 0) {
    return <QueryBoundary query={indexQuery}>{() => emptyState}</QueryBoundary>;
  }
  return (
    <Grid minColumnWidth={280} maxColumnCount={columnCount}>
      {lessons.slice(0, maxCount).map((lesson) => (
        <LessonResultRow key={lesson.id} lesson={lesson} />
      ))}
    </Grid>
  );
}
