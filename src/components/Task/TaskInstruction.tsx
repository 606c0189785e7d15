import type { ReactNode } from 'react';

import { AppText } from '../AppText';

interface TaskInstructionProps {
  text: string;
}

/** One line that says how to operate a task. */
export function TaskInstruction({ text }: TaskInstructionProps): ReactNode {
  return (
    <AppText variant="caption" tone="textSecondary" isCentered>
      {text}
    </AppText>
  );
}
