import type { LessonSummary } from '@tawny/domain/content';
import { hasReviewedToday, listDueLessonIds } from '@tawny/domain/review';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCatalogue } from '../../context/ContentContext';
import { useStores } from '../../context/StoresContext';
import { useNow } from '../useNow';

/** The first due lesson. Undefined after the day's first review, so that no backlog shows. */
export function useLessonToReview(): LessonSummary | undefined {
  const catalogue = useCatalogue();
  const reviews = useStore(useStores().reviews);
  const now = useNow();
  return useMemo(() => {
    const dueIds = hasReviewedToday(reviews, now) ? [] : listDueLessonIds(reviews, now);
    const lessonId = dueIds.find((id) => catalogue.findLesson(id));
    return lessonId === undefined ? undefined : catalogue.findLesson(lessonId);
  }, [catalogue, reviews, now]);
}
