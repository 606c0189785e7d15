import { describe, expect, it } from 'vitest';

import { getStats, getTotals } from '../progress';
import { buildProgress } from '../testing';
import { completeExercise, isExerciseDone } from './completeExercise';

const NOW = new Date(2027, 2, 10, 19);
const NEXT_DAY = new Date(2027, 2, 11, 19);

describe('completeExercise', () => {
  const { progress } = completeExercise(buildProgress(), 'python-print', NOW);

  it('records the exercise together with the reward of a level 1 lesson', () => {
    expect(isExerciseDone(progress, 'python-print')).toBe(true);
    expect(getTotals(progress)).toEqual({ xp: 10, feathers: 10 });
  });

  it('gives no second reward', () => {
    const replay = completeExercise(progress, 'python-print', NEXT_DAY);

    expect(getTotals(replay.progress)).toEqual({ xp: 10, feathers: 10 });
  });

  it('counts a replay for the streak', () => {
    const replay = completeExercise(progress, 'python-print', NEXT_DAY);

    expect(getStats(replay.progress, NEXT_DAY).streakDays).toBe(2);
  });
});
