import { isLessonDone } from '@tawny/domain/progress';

import { useProgress } from './useProgress';
import { useCatalogue } from '../../context/ContentContext';

interface SubjectProgress {
  doneCount: number;
  lessonCount: number;
}

export function useSubjectProgress(subjectId: string): SubjectProgress {
  const progress = useProgress();
  const lessonIds = useCatalogue()
    .listCourses(subjectId)
    .flatMap((course) => course.lessonIds);
  return {
    doneCount: lessonIds.filter((lessonId) => isLessonDone(progress, lessonId)).length,
    lessonCount: lessonIds.length,
  };
}
