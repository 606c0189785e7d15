import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { LESSON_INDEX_PACK, loadLessonIndex } from '@tawny/domain/search';
import type { LessonIndex } from '@tawny/domain/search';

import { createPackQuery } from './usePack';
import { useContent } from '../../context/ContentContext';
import type { Content } from '../../services/content/loadContent';

interface LessonIndexQuery {
  queryKey: unknown[];
  queryFn: () => Promise<LessonIndex>;
}

/** Caches the loaded index instead of its pack. */
export function createLessonIndexQuery(content: Content): LessonIndexQuery {
  const packQuery = createPackQuery(content, LESSON_INDEX_PACK);
  return {
    queryKey: [...packQuery.queryKey, 'loaded'],
    queryFn: async () => loadLessonIndex(await packQuery.queryFn()),
  };
}

export function useLessonIndex(): UseQueryResult<LessonIndex> {
  return useQuery(createLessonIndexQuery(useContent()));
}
