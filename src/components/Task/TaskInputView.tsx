import type { IconTable } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { EstimateInput } from './EstimateInput';
import { GapInput } from './GapInput';
import { MatchInput } from './MatchInput';
import { SortInput } from './SortInput';
import { TapInput } from './TapInput';
import { TimelineInput } from './TimelineInput';
import type { TaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import { getItemStatuses } from '../../utils/task/getItemStatuses';
import { readOrder, readPairs, readText } from '../../utils/task/taskInput';

interface TaskInputViewProps {
  attempt: TaskAttempt;
  icons: IconTable;
}

/** Selects the component for the task's type. */
export function TaskInputView({ attempt, icons }: TaskInputViewProps): ReactNode {
  const { task, options, input, status, errorMessage, changeInput, checkAnswer } = attempt;
  const sharedProps = {
    options,
    icons,
    status,
    statusByItem: getItemStatuses(task, input, status),
    errorMessage,
    onChange: changeInput,
    onSubmit: checkAnswer,
  };
  switch (task.type) {
    case 'tap':
      return <TapInput {...sharedProps} task={task} value={readText(input)} />;
    case 'sort':
      return <SortInput {...sharedProps} task={task} value={readOrder(input)} />;
    case 'timeline':
      return <TimelineInput {...sharedProps} task={task} value={readOrder(input)} />;
    case 'match':
      return (
        <MatchInput
          {...sharedProps}
          task={task}
          value={readPairs(input)}
          onChange={(pairs) => changeInput(Object.fromEntries(pairs))}
        />
      );
    case 'estimate':
      return <EstimateInput {...sharedProps} task={task} value={readText(input)} />;
    case 'gap':
      return <GapInput {...sharedProps} task={task} value={readText(input)} />;
  }
}
