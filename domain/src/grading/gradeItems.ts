import type { MatchTask, SortTask, TaskInput, TimelineTask } from '../content';

export type ArrangementTask = SortTask | TimelineTask | MatchTask;

/** Whether each item is placed correctly: by option for sort and timeline, by term for match. */
export function gradeItems(task: ArrangementTask, input: TaskInput): Record<string, boolean> {
  if (task.type === 'match') {
    const optionByTerm = new Map(Object.entries(input));
    return Object.fromEntries(
      task.answer.map(([term, option]) => [term, optionByTerm.get(term) === option]),
    );
  }
  const order = Array.isArray(input) ? input : [];
  return Object.fromEntries(task.answer.map((option, index) => [option, order[index] === option]));
}
