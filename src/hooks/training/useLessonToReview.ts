import type { LessonSummary } from '@tawny/domain/content';
import { hasReviewedToday, iterateDueLessonIds } from '@tawny/domain/review';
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
    const lessonIds = hasReviewedToday(reviews, now) ? [] : Object.keys(reviews.reviewCard);
    for (const lessonId of iterateDueLessonIds(reviews, lessonIds, now)) {
      const lesson = catalogue.findLesson(lessonId);
      if (lesson) {
        return lesson;
      }
    }
    return undefined;
  }, [catalogue, reviews, now]);
}
