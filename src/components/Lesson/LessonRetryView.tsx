import { PASS_MARK } from '@tawny/domain/progress';
import type { ReactNode } from 'react';

import { EndLayout } from './EndLayout';
import { ResultTiles } from './ResultTiles';
import type { ScoredAttempt } from './ResultTiles';
import { SecondaryActions } from './SecondaryActions';
import { StepFooter } from './StepFooter';
import type { SessionScope } from '../../utils/lesson/lessonSession';

interface LessonRetryViewProps extends ScoredAttempt {
  onRetry: (scope: SessionScope) => void;
  onOpenTrail: () => void;
}

export function LessonRetryView({
  onRetry,
  onOpenTrail,
  ...attempt
}: LessonRetryViewProps): ReactNode {
  const requiredCount = Math.ceil(PASS_MARK * attempt.taskCount);
  return (
    <EndLayout
      mood="encouraging"
      title="Worth another look"
      message={`New ideas often take a second go. Get ${requiredCount} of ${attempt.taskCount} right to finish this lesson, whenever you like.`}
      footer={
        <StepFooter label="Retry the tasks" onPress={() => onRetry('tasks')}>
          <SecondaryActions
            actions={[
              { label: 'Back to the trail', onPress: onOpenTrail },
              { label: 'Replay the lesson', onPress: () => onRetry('lesson') },
            ]}
          />
        </StepFooter>
      }
    >
      <ResultTiles {...attempt} />
    </EndLayout>
  );
}
