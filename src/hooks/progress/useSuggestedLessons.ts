import type { LessonSummary } from '@tawny/domain/content';
import { recommendLessons } from '@tawny/domain/progress';
import { useMemo } from 'react';

import { useProgress } from './useProgress';
import { useCatalogue } from '../../context/ContentContext';
import { useLastOpenLessonId } from '../lesson/useLastOpenLessonId';
import { useSetting } from '../useSettings';

/** The unfinished lesson that was open last, if there is one, then the recommended lessons. */
export function useSuggestedLessons(): LessonSummary[] {
  const catalogue = useCatalogue();
  const progress = useProgress();
  const selectedSubjectIds = useSetting('selectedSubjectIds');
  const openLessonId = useLastOpenLessonId();
  return useMemo(() => {
    const lessons = recommendLessons(catalogue, progress, selectedSubjectIds);
    const openLesson = openLessonId === undefined ? undefined : catalogue.findLesson(openLessonId);
    return openLesson ? [openLesson, ...lessons.filter(({ id }) => id !== openLessonId)] : lessons;
  }, [catalogue, progress, selectedSubjectIds, openLessonId]);
}
