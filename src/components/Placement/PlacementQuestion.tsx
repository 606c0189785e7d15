import type { CoursePack, TaskStep } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { useTaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import { AppText } from '../AppText';
import { SecondaryActions } from '../Lesson/SecondaryActions';
import { StepFooter } from '../Lesson/StepFooter';
import { TaskView } from '../Task/TaskView';

interface PlacementQuestionProps {
  step: TaskStep;
  pack: CoursePack;
  seed: number;
  /** The question then counts as incorrect, whatever the input is. */
  isSkipped: boolean;
  onAnswer: (isCorrect: boolean) => void;
}

export function PlacementQuestion({
  step,
  pack,
  seed,
  isSkipped,
  onAnswer,
}: PlacementQuestionProps): ReactNode {
  const attempt = useTaskAttempt({
    task: step.task,
    seed,
    hasHaptics: false,
    onCheck: ({ status }) => onAnswer(status === 'correct'),
  });
  return (
    <TaskView
      attempt={attempt}
      body={step.body}
      pack={pack}
      mediaRef={step.mediaRef}
      footer={
        isSkipped ? (
          <StepFooter label="Next" onPress={() => onAnswer(false)}>
            <AppText variant="caption" tone="textSecondary" isCentered>
              This one counts as “I don’t know”.
            </AppText>
          </StepFooter>
        ) : (
          <StepFooter label="Next" isDisabled={!attempt.canCheck} onPress={attempt.checkAnswer}>
            <SecondaryActions
              actions={[{ label: 'I don’t know', onPress: () => onAnswer(false) }]}
            />
          </StepFooter>
        )
      }
    />
  );
}
