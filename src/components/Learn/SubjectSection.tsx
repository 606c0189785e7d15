import type { Subject } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { SubjectCard } from './SubjectCard';
import { Grid } from '../Grid';
import { Section } from '../Section';

interface SubjectSectionProps {
  title: string;
  subjects: Subject[];
}

export function SubjectSection({ title, subjects }: SubjectSectionProps): ReactNode {
  if (subjects.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Grid minColumnWidth={136} maxColumnCount={4}>
        {subjects.map((subject) => (
          <SubjectCard key={subject.id} subject={subject} />
        ))}
      </Grid>
    </Section>
  );
}
