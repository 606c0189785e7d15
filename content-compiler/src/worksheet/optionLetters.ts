import { hash } from 'node:crypto';

import type { Task } from '@tawny/domain/content';
import { shuffleOptions } from '@tawny/domain/grading';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Returns the shuffled options by letter. The ids seed the order, so every run repeats it. */
export function assignLetters(task: Task, lessonId: string, stepId: string): Map<string, string> {
  const seed = hash('sha256', `${lessonId}/${stepId}`, 'buffer').readInt32BE();
  return new Map(
    shuffleOptions(task, seed).map((option, index) => [LETTERS.charAt(index), option]),
  );
}
