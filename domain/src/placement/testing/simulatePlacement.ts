import { createRandom } from '../../random';
import { buildEstimateTask, buildLesson, buildTapTask, buildTaskStep } from '../../testing';
import { createPlacementTest, findCurrentQuestion, recordPlacementAnswer } from '../placementTest';

export const LESSON_IDS = Array.from({ length: 10 }, (_value, index) => `lesson-${index}`);
const TAP_PERCENTAGE = 35;

/** Ten lessons whose step ids start with the lesson's index. */
export function buildPlacementLessons({ seed = 1, maxTaskCount = 4 } = {}) {
  const random = createRandom(seed);
  const buildTask = () =>
    random.drawInteger(1, 100) <= TAP_PERCENTAGE
      ? buildTapTask({ options: ['A', 'B', 'C', 'D'].slice(0, random.drawInteger(3, 4)) })
      : buildEstimateTask();
  return LESSON_IDS.map((id, lessonIndex) =>
    buildLesson({
      id,
      steps: Array.from({ length: random.drawInteger(4, maxTaskCount) }, (_value, index) =>
        buildTaskStep(buildTask(), { id: `${lessonIndex}-task-${index}` }),
      ),
    }),
  );
}

/** Runs a whole test. `isCorrect` receives the question's band index and task. */
export function simulatePlacement(isCorrect, { lessons = buildPlacementLessons(), seed = 1 } = {}) {
  let test = createPlacementTest(lessons, seed);
  const stepIds = [];
  for (let step = findCurrentQuestion(test); step; step = findCurrentQuestion(test)) {
    const bandIndex = Math.floor(parseInt(step.id, 10) / 2);
    stepIds.push(step.id);
    test = recordPlacementAnswer(test, isCorrect(bandIndex, step.task));
  }
  return { test, stepIds };
}
