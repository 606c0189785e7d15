import type { Task, TaskInput } from '@tawny/domain/content';
import { gradeItems } from '@tawny/domain/grading';

import { readText } from './taskInput';
import type { CheckedAnswer } from '../lesson/lessonSession';

type Status = CheckedAnswer['status'];

/** The mark of each option, or of each term of a match. Empty while `status` is undefined. */
export function getItemStatuses(
  task: Task,
  input: TaskInput,
  status: Status | undefined,
): Map<string, Status> {
  if (!status || task.type === 'estimate') {
    return new Map();
  }
  if (task.type === 'tap' || task.type === 'gap') {
    return new Map([
      [task.answer, 'correct'],
      [readText(input), status],
    ]);
  }
  return new Map(
    Object.entries(gradeItems(task, input)).map(([item, isCorrect]) => [
      item,
      isCorrect ? 'correct' : 'incorrect',
    ]),
  );
}
