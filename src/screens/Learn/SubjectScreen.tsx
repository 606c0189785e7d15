import type { ReactNode } from 'react';

import { Grid } from '../../components/Grid';
import { CourseCard } from '../../components/Learn/CourseCard';
import { MissingContent } from '../../components/MissingContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useCatalogue } from '../../context/ContentContext';
import { useDeferredItems } from '../../hooks/layout/useDeferredItems';
import { useSubjectProgress } from '../../hooks/progress/useSubjectProgress';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/text/formatCount';
import { formatLessonProgress } from '../../utils/text/formatLessonProgress';

/** These fill the screen. Any other cards render after the first frame. */
const INITIAL_CARD_COUNT = 6;

export function SubjectScreen({ route }: ScreenProps<'Subject'>): ReactNode {
  const { subjectId } = route.params;
  const catalogue = useCatalogue();
  const progress = useSubjectProgress(subjectId);
  const subject = catalogue.findSubject(subjectId);
  const courses = catalogue.listCourses(subjectId);
  const renderedCourses = useDeferredItems(courses, INITIAL_CARD_COUNT);
  if (!subject || courses.length === 0) {
    return <MissingContent />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={subject.name}
        subtitle={`${formatCount(courses.length, 'course')} · ${formatLessonProgress(progress)}`}
      />
      <ScreenScroll>
        <Grid minColumnWidth={290} maxColumnCount={2}>
          {renderedCourses.map((course) => (
            <CourseCard key={course.id} course={course} />
          ))}
        </Grid>
      </ScreenScroll>
    </Screen>
  );
}
