import type { ReactNode } from 'react';

import { SubjectOption } from './SubjectOption';
import { useCatalogue } from '../../context/ContentContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { toggleId } from '../../utils/selection/toggleId';
import { Grid } from '../Grid';

/** Edits the `selectedSubjectIds` setting. Each change is saved at once. */
export function SubjectPicker(): ReactNode {
  const { subjects } = useCatalogue();
  const selectedIds = useSetting('selectedSubjectIds');
  const updateSettings = useUpdateSettings();

  function toggleSubject(subjectId: string): void {
    updateSettings({ selectedSubjectIds: toggleId(selectedIds, subjectId) });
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
