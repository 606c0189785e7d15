import type { Progress } from '@tawny/domain/progress';
import { isExerciseDone } from '@tawny/domain/studio';
import type { Exercise } from '@tawny/domain/studio';

/** Every exercise can be opened. "next" marks the first one that is not done. */
export type ExerciseState = 'done' | 'next' | 'open';

export const CAPTION_BY_STATE = { done: 'Done', next: 'Up next', open: undefined };

export function getExerciseState(
  progress: Progress,
  exercises: Exercise[],
  exerciseId: string,
): ExerciseState {
  if (isExerciseDone(progress, exerciseId)) return 'done';
  return exercises.find(({ id }) => !isExerciseDone(progress, id))?.id === exerciseId
    ? 'next'
    : 'open';
}
