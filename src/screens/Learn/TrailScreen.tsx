import { getCourseProgress } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { MissingContent } from '../../components/MissingContent';
import { PlacementButton } from '../../components/Placement/PlacementButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TrailScene } from '../../components/Trail/TrailScene';
import { useCatalogue } from '../../context/ContentContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/useProgress';
import type { ScreenProps } from '../../navigation/types';

export function TrailScreen({ route }: ScreenProps<'Trail'>): ReactNode {
  const course = useCatalogue().findCourse(route.params.courseId);
  const progress = useProgress();
  if (!course) {
    return <MissingContent />;
  }
  const { doneCount, lessonCount, isComplete } = getCourseProgress(progress, course);
  return (
    <ThemeContext value="dark">
      <Screen>
        <ScreenHeader
          title={course.title}
          subtitle={`Level ${course.level} · ${doneCount} of ${lessonCount} done`}
          actions={!isComplete && <PlacementButton courseId={course.id} />}
        />
        <TrailScene key={course.id} course={course} />
      </Screen>
    </ThemeContext>
  );
}
