import { describe, expect, it } from 'vitest';

import { createPlacementTest, listPassedBands, recordPlacementAnswer } from './placementTest';
import { createRandom } from '../random';
import { buildPlacementLessons, simulatePlacement } from './testing/simulatePlacement';

const RUN_COUNT = 2000;
const OUTCOME_COUNT = 6;

/** Learners of known band, with 10% slips and 25% lucky guesses on tap tasks. */
function simulateLearners(maxTaskCount) {
  const random = createRandom(2026);
  return Array.from({ length: RUN_COUNT }, (_value, seed) => {
    const knownBandCount = seed % OUTCOME_COUNT;
    const isCorrect = (bandIndex, task) => {
      const guessPercentage = task.type === 'tap' ? 25 : 0;
      return random.drawInteger(1, 100) <= (bandIndex < knownBandCount ? 90 : guessPercentage);
    };
    const lessons = buildPlacementLessons({ seed, maxTaskCount });
    const { test, stepIds } = simulatePlacement(isCorrect, { lessons, seed });
    return { bandError: listPassedBands(test).length - knownBandCount, stepIds };
  });
}

describe.each([
  ['8 tasks a band', 4],
  ['8 to 12 tasks a band', 6],
])('placement of 2,000 simulated learners with %s', (_label, maxTaskCount) => {
  const runs = simulateLearners(maxTaskCount);

  it('is exact in at least 90% of runs', () => {
    const exactCount = runs.filter(({ bandError }) => bandError === 0).length;

    expect(exactCount / RUN_COUNT).toBeGreaterThanOrEqual(0.9);
  });

  it('is too high in at most 2% of runs', () => {
    const tooHighCount = runs.filter(({ bandError }) => bandError > 0).length;

    expect(tooHighCount / RUN_COUNT).toBeLessThanOrEqual(0.02);
  });

  it('always asks 10 to 20 questions', () => {
    const counts = runs.map(({ stepIds }) => stepIds.length);

    expect(counts.filter((count) => count < 10 || count > 20)).toEqual([]);
  });

  it('never repeats a question', () => {
    expect(runs.filter(({ stepIds }) => new Set(stepIds).size < stepIds.length)).toEqual([]);
  });
});

describe('placement test', () => {
  it('stops at the first failed band even if later bands are known', () => {
    const { test } = simulatePlacement((bandIndex) => bandIndex !== 1);

    expect(listPassedBands(test)).toHaveLength(1);
  });

  it('asks from every lesson before it passes the whole course', () => {
    const { stepIds } = simulatePlacement(() => true);

    expect(new Set(stepIds.map((stepId) => parseInt(stepId, 10))).size).toBe(10);
  });

  it('ends when a short course has no task left', () => {
    const lessons = buildPlacementLessons().slice(0, 2);

    expect(simulatePlacement(() => true, { lessons }).stepIds).toHaveLength(8);
  });

  it('divides seven lessons, in order, into five bands', () => {
    const { bands } = createPlacementTest(buildPlacementLessons().slice(0, 7), 1);

    expect(bands.map(({ lessonIds }) => lessonIds.length)).toEqual([2, 1, 2, 1, 1]);
  });

  it('refuses an answer after the last question', () => {
    const { test } = simulatePlacement(() => false);

    expect(() => recordPlacementAnswer(test, true)).toThrow('answerCount 10');
  });
});
