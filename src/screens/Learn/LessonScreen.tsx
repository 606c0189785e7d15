import type { ReactNode } from 'react';

import { LessonLoader } from '../../components/Lesson/LessonLoader';
import { MissingContent } from '../../components/MissingContent';
import { Screen } from '../../components/Screen';
import { useCatalogue } from '../../context/ContentContext';
import type { ScreenProps } from '../../navigation/types';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactNode {
  const summary = useCatalogue().findLesson(route.params.lessonId);
  if (!summary) {
    return <MissingContent />;
  }
  return (
    <Screen>
      <LessonLoader
        key={summary.id}
        summary={summary}
        onClose={() => navigation.goBack()}
        // When the stack has no trail, `popTo` replaces the lesson with one.
        onOpenTrail={(courseId) => navigation.popTo('Trail', { courseId })}
      />
    </Screen>
  );
}
