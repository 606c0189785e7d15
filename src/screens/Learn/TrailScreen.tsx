import type { ReactNode } from 'react';

import { MissingContent } from '../../components/MissingContent';
import { Screen } from '../../components/Screen';
import { TrailHeader } from '../../components/Trail/TrailHeader';
import { TrailScene } from '../../components/Trail/TrailScene';
import { useCatalogue } from '../../context/ContentContext';
import { ThemeContext } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/types';

export function TrailScreen({ route }: ScreenProps<'Trail'>): ReactNode {
  const course = useCatalogue().findCourse(route.params.courseId);
  if (!course) {
    return <MissingContent />;
  }
  return (
    <ThemeContext value="dark">
      <Screen>
        <TrailHeader course={course} />
        <TrailScene key={course.id} course={course} />
      </Screen>
    </ThemeContext>
  );
}
