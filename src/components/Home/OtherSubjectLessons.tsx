import { recommendLessons } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { SuggestedLessons } from './SuggestedLessons';
import { useCatalogue } from '../../context/ContentContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { useSuggestedLessons } from '../../hooks/progress/useSuggestedLessons';

const MAX_LESSON_COUNT = 16;

/** The first lessons of subjects in which Home suggests nothing. */
export function OtherSubjectLessons(): ReactNode {
  const catalogue = useCatalogue();
  const suggestedSubjectIds = useSuggestedLessons().map(({ subject }) => subject.id);
  const allSubjectIds = catalogue.subjects.map(({ id }) => id);
  const lessons = recommendLessons(catalogue, useProgress(), allSubjectIds)
    .filter(({ subject }) => !suggestedSubjectIds.includes(subject.id))
    .slice(0, MAX_LESSON_COUNT);
  return <SuggestedLessons title="Try something new" lessons={lessons} />;
}
