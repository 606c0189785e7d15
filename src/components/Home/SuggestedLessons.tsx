import type { LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { SuggestedLessonCard } from './SuggestedLessonCard';
import { useDeferredItems } from '../../hooks/layout/useDeferredItems';
import { Grid } from '../Grid';
import { Section } from '../Section';

/** One row of the widest grid. The other cards are off screen, so they render after the first frame. */
const INITIAL_CARD_COUNT = 4;

interface SuggestedLessonsProps {
  title: string;
  lessons: LessonSummary[];
}

export function SuggestedLessons({ title, lessons }: SuggestedLessonsProps): ReactNode {
  const renderedLessons = useDeferredItems(lessons, INITIAL_CARD_COUNT);
  if (lessons.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Grid minColumnWidth={150} maxColumnCount={4}>
        {renderedLessons.map((lesson) => (
          <SuggestedLessonCard key={lesson.id} lesson={lesson} />
        ))}
      </Grid>
    </Section>
  );
}
