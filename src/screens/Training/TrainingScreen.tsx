import { listTrainableSubjects } from '@tawny/domain/training';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TrainingEmptyState } from '../../components/Training/TrainingEmptyState';
import { TrainingSetup } from '../../components/Training/TrainingSetup';
import { useCatalogue } from '../../context/ContentContext';
import { useProgress } from '../../hooks/progress/useProgress';

export function TrainingScreen(): ReactNode {
  const subjects = listTrainableSubjects(useCatalogue(), useProgress());
  return (
    <Screen>
      <ScreenHeader title="Training" />
      {subjects.length > 0 ? <TrainingSetup subjects={subjects} /> : <TrainingEmptyState />}
    </Screen>
  );
}
