import type { Step } from '@tawny/domain/content';

/** Counts from 1. A worksheet shows this number, because a step's id can reveal its answer. */
export function getTaskNumber(steps: Step[], stepId: string): number {
  return steps.filter(({ task }) => task).findIndex(({ id }) => id === stepId) + 1;
}
