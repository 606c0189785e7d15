import type { ReactNode } from 'react';

import { TaskFeedback } from './TaskFeedback';
import { useTheme } from '../../context/ThemeContext';
import type { TaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import { StepFooter } from '../Lesson/StepFooter';

interface TaskFooterProps {
  attempt: TaskAttempt;
  onContinue: () => void;
  onBack?: () => void;
}

/** The Check button, and after the check the feedback panel with the Continue button. */
export function TaskFooter({ attempt, onContinue, onBack }: TaskFooterProps): ReactNode {
  const { colors } = useTheme();
  const { task, seed, input, status, canCheck, checkAnswer } = attempt;
  if (!status) {
    return (
      <StepFooter label="Check" isDisabled={!canCheck} onPress={checkAnswer} onBack={onBack} />
    );
  }
  return (
    <StepFooter
      label="Continue"
      panelColor={colors[`${status}Soft`]}
      onPress={onContinue}
      onBack={onBack}
    >
      <TaskFeedback task={task} answer={{ input, status }} seed={seed} />
    </StepFooter>
  );
}
