import { type Lesson, listTaskSteps, type TaskStep } from '../content';
import { createRandom, type Random, shuffleItems } from '../random';

const BAND_COUNT = 5;

export interface PlacementBand {
  lessonIds: string[];
  /** The task steps that have not been asked, in the order in which they will be. */
  remainingSteps: TaskStep[];
  /** How much likelier the answers so far are if the learner knows the band than if not. */
  likelihoodRatio: number;
}

/** Takes one task from each lesson in turn, so that no band is passed on one lesson alone. */
function interleaveSteps(lessons: Lesson[], random: Random): TaskStep[] {
  return lessons
    .flatMap((lesson) =>
      shuffleItems(listTaskSteps(lesson), random).map((step, index) => ({ step, index })),
    )
    .sort((left, right) => left.index - right.index)
    .map(({ step }) => step);
}

/** Divides `lessons`, in order, into five bands, or into one band a lesson if there are fewer. */
export function createBands(lessons: Lesson[], seed: number): PlacementBand[] {
  const random = createRandom(seed);
  const bandCount = Math.min(BAND_COUNT, lessons.length);
  return Array.from({ length: bandCount }, (_value, bandIndex) => {
    const bandLessons = lessons.filter(
      (_lesson, index) => Math.floor((index * bandCount) / lessons.length) === bandIndex,
    );
    return {
      lessonIds: bandLessons.map(({ id }) => id),
      remainingSteps: interleaveSteps(bandLessons, random),
      likelihoodRatio: 1,
    };
  });
}
