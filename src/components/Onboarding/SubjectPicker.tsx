import type { ReactNode } from 'react';

import { SubjectOption } from './SubjectOption';
import { useCatalogue } from '../../context/ContentContext';
import { useLayout } from '../../context/LayoutContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { toggleId } from '../../utils/selection/toggleId';
import { Grid } from '../Grid';

/** Edits the `selectedSubjectIds` setting. Each change is saved at once. */
export function SubjectPicker(): ReactNode {
  const { subjects } = useCatalogue();
  const { isTablet } = useLayout();
  const selectedIds = useSetting('selectedSubjectIds');
  const updateSettings = useUpdateSettings();

  function toggleSubject(subjectId: string): void {
    updateSettings({ selectedSubjectIds: toggleId(selectedIds, subjectId) });
  }

  return (
    <Grid minColumnWidth={isTablet ? 150 : 100} maxColumnCount={5} isStretched>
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
