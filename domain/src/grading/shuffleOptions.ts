import type { Task } from '../content';
import { createRandom, shuffleItems } from '../random';

function isSolvedOrder(task: Task, options: string[]): boolean {
  switch (task.type) {
    case 'sort':
    case 'timeline':
      return options.every((option, index) => option === task.answer[index]);
    case 'match':
      return options.every((option, index) => option === task.answer[index]?.[1]);
    default:
      return false;
  }
}

/**
 * The options in their initial display order. A sort or timeline is never solved, and the options
 * of a match are never all aligned with the terms in the order of `task.answer`.
 */
export function shuffleOptions(task: Task, seed: number): string[] {
  const random = createRandom(seed);
  const hasUnsolvedOrder = new Set(task.options).size > 1;
  let options = shuffleItems(task.options, random);
  while (hasUnsolvedOrder && isSolvedOrder(task, options)) {
    options = shuffleItems(task.options, random);
  }
  return options;
}
