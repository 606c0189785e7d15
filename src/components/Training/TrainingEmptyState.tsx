import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import type { ReactNode } from 'react';

import { useOpenLesson } from '../../hooks/lesson/useOpenLesson';
import { useSuggestedLessons } from '../../hooks/progress/useSuggestedLessons';
import { EmptyState } from '../EmptyState';
import { ScreenScroll } from '../ScreenScroll';

export function TrainingEmptyState(): ReactNode {
  const [lesson] = useSuggestedLessons();
  const openLesson = useOpenLesson();
  return (
    <ScreenScroll>
      <EmptyState
        icon={bullseye}
        message="Finish a lesson to start training"
        detail="It makes new tasks from what you’ve learned."
        action={lesson && { label: 'Start a lesson', onPress: () => openLesson(lesson.id) }}
      />
    </ScreenScroll>
  );
}
