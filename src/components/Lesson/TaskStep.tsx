import type { ReactNode } from 'react';

import { useTaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import type { TaskAttemptOptions } from '../../hooks/lesson/useTaskAttempt';
import { TaskFooter } from '../Task/TaskFooter';
import { TaskView } from '../Task/TaskView';
import type { TaskViewProps } from '../Task/TaskView';

interface TaskStepProps extends TaskAttemptOptions, Omit<TaskViewProps, 'attempt' | 'footer'> {
  onContinue: () => void;
  onBack?: () => void;
}

/** One task with its check and feedback. It needs no lesson. Give it a new `key` for each task. */
export function TaskStep({
  body,
  pack,
  mediaRef,
  onContinue,
  onBack,
  ...attemptOptions
}: TaskStepProps): ReactNode {
  const attempt = useTaskAttempt(attemptOptions);
  return (
    <TaskView
      attempt={attempt}
      body={body}
      pack={pack}
      mediaRef={mediaRef}
      footer={<TaskFooter attempt={attempt} onContinue={onContinue} onBack={onBack} />}
    />
  );
}
