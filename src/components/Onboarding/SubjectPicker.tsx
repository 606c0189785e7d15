import type { ReactNode } from 'react';

import { SubjectOption } from './SubjectOption';
import { useCatalogue } from '../../context/ContentContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { Grid } from '../Grid';

/** Edits the `selectedSubjectIds` setting. Each change is saved at once. */
export function SubjectPicker(): ReactNode {
  const { subjects } = useCatalogue();
  const selectedIds = useSetting('selectedSubjectIds');
  const updateSettings = useUpdateSettings();

  function toggleSubject(subjectId: string): void {
    const selectedSubjectIds = selectedIds.includes(subjectId)
      ? selectedIds.filter((id) => id !== subjectId)
      : [...selectedIds, subjectId];
    updateSettings({ selectedSubjectIds });
  }

  return (
    <Grid minColumnWidth={100} maxColumnCount={5}>
      {subjects.map((subject) => (
        <SubjectOption
          key={subject.id}
          subject={subject}
          isSelected={selectedIds.includes(subject.id)}
          onToggle={() => toggleSubject(subject.id)}
        />
      ))}
    </Grid>
  );
}
