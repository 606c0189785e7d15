import type { Task } from '../content';

export interface CodeExercise {
  /** The learner's current code. */
  sourceCode: string;
  hint?: string;
  /** Only filters replies. It is never part of a prompt or a request. */
  solution?: string;
}

/** What the learner is working on while asking. A free question has no focus. */
export interface OwlFocus {
  /** The lesson whose text grounds the reply. */
  lessonId?: string;
  /** The step's text, or the instructions of an exercise. */
  body?: string;
  task?: Task;
  exercise?: CodeExercise;
  /** True once the task is checked or the exercise is passed. */
  isChecked?: boolean;
}

export function isHintMode({ task, exercise, isChecked }: OwlFocus = {}): boolean {
  return (task ?? exercise) !== undefined && !isChecked;
}

export function getAuthoredHint({ task, exercise }: OwlFocus = {}): string | undefined {
  return (task ?? exercise)?.hint;
}
