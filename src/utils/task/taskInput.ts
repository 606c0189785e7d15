import type { Task, TaskInput } from '@tawny/domain/content';

export type Pair = [term: string, option: string];

export function getInitialInput(task: Task, shuffledOptions: string[]): TaskInput {
  switch (task.type) {
    case 'sort':
    case 'timeline':
      return shuffledOptions;
    case 'match':
      return {};
    default:
      return '';
  }
}

export function readText(input: TaskInput): string {
  return typeof input === 'string' ? input : '';
}

export function readOrder(input: TaskInput): string[] {
  return Array.isArray(input) ? input : [];
}

export function readPairs(input: TaskInput): Pair[] {
  return typeof input === 'string' || Array.isArray(input) ? [] : Object.entries(input);
}

export function swapOptions(order: string[], firstOption: string, secondOption: string): string[] {
  const replacements = new Map([
    [firstOption, secondOption],
    [secondOption, firstOption],
  ]);
  return order.map((option) => replacements.get(option) ?? option);
}

/** Adds a pair, and removes the pairs that held its term or its option. */
export function putPair(pairs: Pair[], [newTerm, newOption]: Pair): Pair[] {
  const otherPairs = pairs.filter(([term, option]) => term !== newTerm && option !== newOption);
  return [...otherPairs, [newTerm, newOption]];
}
