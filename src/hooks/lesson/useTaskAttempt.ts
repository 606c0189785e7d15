import type { Task, TaskInput } from '@tawny/domain/content';
import { gradeAnswer, shuffleOptions } from '@tawny/domain/grading';
import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { describeInvalidInput } from '../../utils/task/describeInvalidInput';
import { getInitialInput } from '../../utils/task/taskInput';
import { useSuccessHaptics } from '../useSuccessHaptics';

export interface TaskAttemptOptions {
  task: Task;
  /** Seeds the order of the options and the wording of the feedback. */
  seed: number;
  /** Shows the task as already checked. */
  initialAnswer?: CheckedAnswer;
  /** Restores input that was not checked yet. */
  initialInput?: TaskInput;
  onInputChange?: (input: TaskInput) => void;
  /** Receives the first valid answer. Invalid input is not reported. */
  onCheck: (answer: CheckedAnswer) => void;
  /** Pass false where the result must stay hidden. */
  hasHaptics?: boolean;
}

export interface TaskAttempt {
  task: Task;
  seed: number;
  /** `task.options` in their initial display order. */
  options: string[];
  input: TaskInput;
  /** Undefined until the input is checked. */
  status: CheckedAnswer['status'] | undefined;
  /** Why the last check was refused, until the input changes. */
  errorMessage: string | undefined;
  canCheck: boolean;
  changeInput: (input: TaskInput) => void;
  checkAnswer: () => void;
}

/** The state of answering one task. Give the calling component a new `key` for each task. */
export function useTaskAttempt({
  task,
  seed,
  initialAnswer,
  initialInput,
  onInputChange,
  onCheck,
  hasHaptics = true,
}: TaskAttemptOptions): TaskAttempt {
  const { locale } = useServices();
  const notifySuccess = useSuccessHaptics();
  const options = useMemo(() => shuffleOptions(task, seed), [task, seed]);
  const [input, setInput] = useState(
    initialAnswer?.input ?? initialInput ?? getInitialInput(task, options),
  );
  const [status, setStatus] = useState(initialAnswer?.status);
  const [errorMessage, setErrorMessage] = useState<string>();
  const grade = gradeAnswer(task, input, locale.getLanguageTag());

  function changeInput(nextInput: TaskInput): void {
    if (status) {
      return;
    }
    setInput(nextInput);
    setErrorMessage(undefined);
    onInputChange?.(nextInput);
  }

  function checkAnswer(): void {
    if (status) {
      return;
    }
    if (grade.status === 'invalid') {
      const message = describeInvalidInput(task, grade.reason);
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
      return;
    }
    Keyboard.dismiss();
    setStatus(grade.status);
    if (grade.status === 'correct' && hasHaptics) {
      notifySuccess();
    }
    onCheck({ input, status: grade.status });
  }

  // Typed input can always be checked, so that the learner is told what is invalid about it.
  const canCheck = options.length === 0 || grade.status !== 'invalid';
  return { task, seed, options, input, status, errorMessage, canCheck, changeInput, checkAnswer };
}
