import { addReward, getLevel, getTotals, type Progress, recordActivity } from '../progress';
import { putRecord } from '../records';

/** The reward of a lesson in a level 1 course. */
export const EXERCISE_REWARD = { xp: 10, feathers: 10 };

export interface ExerciseResult {
  progress: Progress;
  isFirstPass: boolean;
  previousLevel: number;
  level: number;
}

export function isExerciseDone(progress: Progress, exerciseId: string): boolean {
  return Object.hasOwn(progress.exercise, exerciseId);
}

export function countDoneExercises(progress: Progress, exercises: { id: string }[]): number {
  return exercises.filter(({ id }) => isExerciseDone(progress, id)).length;
}

/** Records a passed studio lesson or a solved level. Only the first pass earns the reward. */
export function completeExercise(
  previousProgress: Progress,
  exerciseId: string,
  now: Date,
): ExerciseResult {
  const isFirstPass = !isExerciseDone(previousProgress, exerciseId);
  let progress = recordActivity(previousProgress, now);
  if (isFirstPass) {
    const exercise = putRecord(progress.exercise, exerciseId, {}, now);
    progress = addReward({ ...progress, exercise }, EXERCISE_REWARD, now);
  }
  return {
    progress,
    isFirstPass,
    previousLevel: getLevel(getTotals(previousProgress).xp),
    level: getLevel(getTotals(progress).xp),
  };
}
