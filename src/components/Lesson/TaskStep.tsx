import type { ReactNode } from 'react';

import { StepLayout } from './StepLayout';
import { useTaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import type { TaskAttemptOptions } from '../../hooks/lesson/useTaskAttempt';
import { TaskFooter } from '../Task/TaskFooter';
import { TaskView } from '../Task/TaskView';
import type { TaskViewProps } from '../Task/TaskView';

interface TaskStepProps extends TaskAttemptOptions, Omit<TaskViewProps, 'attempt'> {
  onContinue: () => void;
  onBack?: () => void;
}

/** One task with its check and feedback. It needs no lesson. Give it a new `key` for each task. */
export function TaskStep({
  body,
  media,
  icons,
  onContinue,
  onBack,
  ...attemptOptions
}: TaskStepProps): ReactNode {
  const attempt = useTaskAttempt(attemptOptions);
  return (
    <StepLayout footer={<TaskFooter attempt={attempt} onContinue={onContinue} onBack={onBack} />}>
      <TaskView attempt={attempt} body={body} media={media} icons={icons} />
    </StepLayout>
  );
}
