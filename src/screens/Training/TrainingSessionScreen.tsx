import type { ReactNode } from 'react';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SetSummary } from '../../components/Training/SetSummary';
import { TrainingEmptyState } from '../../components/Training/TrainingEmptyState';
import { TrainingTask } from '../../components/Training/TrainingTask';
import { useTrainingSession } from '../../hooks/training/useTrainingSession';
import type { ScreenProps } from '../../navigation/types';

export function TrainingSessionScreen({
  route,
  navigation,
}: ScreenProps<'TrainingSession'>): ReactNode {
  const { session, taskQuery, isSummaryVisible, saveAnswer, showNextTask, startNextSet } =
    useTrainingSession(route.params.mode, route.params.subjectIds);

  function stopTraining(): void {
    navigation.goBack();
  }

  if (isSummaryVisible) {
    return (
      <Screen>
        <SetSummary session={session} onContinue={startNextSet} onClose={stopTraining} />
      </Screen>
    );
  }
  return (
    <Screen>
      {(taskQuery.isError || taskQuery.data === null) && <ScreenHeader title="Training" />}
      <QueryBoundary query={taskQuery}>
        {(loadedTask) =>
          loadedTask ? (
            <TrainingTask
              {...loadedTask}
              session={session}
              onCheck={saveAnswer}
              onContinue={showNextTask}
              onClose={stopTraining}
            />
          ) : (
            <TrainingEmptyState />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
