import type { LessonSummary } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { SuggestedLessonCard } from './SuggestedLessonCard';
import { Grid } from '../Grid';
import { Section } from '../Section';

interface SuggestedLessonsProps {
  title: string;
  lessons: LessonSummary[];
}

export function SuggestedLessons({ title, lessons }: SuggestedLessonsProps): ReactNode {
  if (lessons.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Grid minColumnWidth={150} maxColumnCount={4}>
        {lessons.map((lesson) => (
          <SuggestedLessonCard key={lesson.id} lesson={lesson} />
        ))}
      </Grid>
    </Section>
  );
}
