import { createBands, type PlacementBand } from './placementBands';
import type { Lesson, Task, TaskStep } from '../content';

export const MIN_QUESTION_COUNT = 10;
export const MAX_QUESTION_COUNT = 20;

const SLIP_PROBABILITY = 0.1;
/** The chance of answering a typed or arrangement task correctly without knowing its lesson. */
const OPEN_GUESS_PROBABILITY = 0.1;
/** Two correct answers reach this ratio, or more if they could all be guesses among options. */
const PASS_RATIO = 15;
/** Three incorrect answers reach this ratio. */
const FAIL_RATIO = 1 / 200;
const TYPICAL_QUESTIONS_PER_BAND = 2;

/** A sequential probability ratio test of each band in turn, from the easiest. */
export interface PlacementTest {
  bands: PlacementBand[];
  answerCount: number;
}

export function createPlacementTest(lessons: Lesson[], seed: number): PlacementTest {
  return { bands: createBands(lessons, seed), answerCount: 0 };
}

/** The bands before the first one that is not passed. */
export function listPassedBands({ bands }: PlacementTest): PlacementBand[] {
  const endIndex = bands.findIndex(({ likelihoodRatio }) => likelihoodRatio < PASS_RATIO);
  return endIndex < 0 ? bands : bands.slice(0, endIndex);
}

function hasRemainingSteps(band: PlacementBand): boolean {
  return band.remainingSteps.length > 0;
}

function findUndecidedBand(test: PlacementTest): PlacementBand | undefined {
  const band = test.bands[listPassedBands(test).length];
  return band && band.likelihoodRatio > FAIL_RATIO && hasRemainingSteps(band) ? band : undefined;
}

/** The least certain band on which the result depends, or else the easiest with a task left. */
function findBandToConfirm(test: PlacementTest): PlacementBand | undefined {
  const getCertainty = (band: PlacementBand): number => Math.abs(Math.log(band.likelihoodRatio));
  const [leastCertainBand] = test.bands
    .slice(0, listPassedBands(test).length + 1)
    .filter(hasRemainingSteps)
    .sort((left, right) => getCertainty(left) - getCertainty(right));
  return leastCertainBand ?? test.bands.find(hasRemainingSteps);
}

function findCurrentBand(test: PlacementTest): PlacementBand | undefined {
  if (test.answerCount >= MAX_QUESTION_COUNT) return undefined;
  if (test.answerCount >= MIN_QUESTION_COUNT) return findUndecidedBand(test);
  return findUndecidedBand(test) ?? findBandToConfirm(test);
}

/** Undefined once the test is finished. */
export function findCurrentQuestion(test: PlacementTest): TaskStep | undefined {
  return findCurrentBand(test)?.remainingSteps[0];
}

function getGuessProbability({ type, options }: Task): number {
  const isChoice = (type === 'tap' || type === 'gap') && options.length > 0;
  return isChoice ? 1 / options.length : OPEN_GUESS_PROBABILITY;
}

/** Records the answer to the current question. "I don't know" is an incorrect answer. */
export function recordPlacementAnswer(test: PlacementTest, isCorrect: boolean): PlacementTest {
  const currentBand = findCurrentBand(test);
  const [step, ...remainingSteps] = currentBand?.remainingSteps ?? [];
  if (!step) {
    throw new RangeError(`the test has no question left at answerCount ${test.answerCount}`);
  }
  const guessProbability = getGuessProbability(step.task);
  const answerRatio = isCorrect
    ? (1 - SLIP_PROBABILITY) / guessProbability
    : SLIP_PROBABILITY / (1 - guessProbability);
  return {
    bands: test.bands.map((band) =>
      band === currentBand
        ? { ...band, remainingSteps, likelihoodRatio: band.likelihoodRatio * answerRatio }
        : band,
    ),
    answerCount: test.answerCount + 1,
  };
}

/** The completed fraction for a progress bar. It is an estimate, because the length adapts. */
export function estimateCompletion(test: PlacementTest): number {
  const openBandCount = findUndecidedBand(test)
    ? test.bands.length - listPassedBands(test).length
    : 0;
  const expectedCount = test.answerCount + openBandCount * TYPICAL_QUESTIONS_PER_BAND;
  return (
    test.answerCount / Math.min(Math.max(expectedCount, MIN_QUESTION_COUNT), MAX_QUESTION_COUNT)
  );
}
