import {
  createPlacementTest,
  findCurrentQuestion,
  recordPlacementAnswer,
} from '@tawny/domain/placement';
import { createSeed } from '@tawny/domain/random';
import { EMPTY_REVIEWS } from '@tawny/domain/review';
import { buildProgress } from '@tawny/domain/testing';
import {
  chooseNextTask,
  createTrainingSession,
  isSetComplete,
  recordTrainingAnswer,
} from '@tawny/domain/training';

import { expectAccessible } from './support/accessibility';
import { findControl } from './support/findControl';
import { expect, openApp, test } from './support/fixtures';
import { completeSteps, enterAnswer } from './support/lessonDriver';
import { readBuiltPack, readLessons } from '../dev/testing/builtContent';

/** The clock seeds the choice of tasks, so a fixed time lets a flow predict them. */
const NOW = new Date(2027, 2, 10, 19);
const LESSONS = readLessons('motion-and-forces');

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test('a learner who knows four lessons is placed at the fifth', async ({ page }) => {
  const knownSteps = LESSONS.slice(0, 4).flatMap(({ steps }) => steps);
  await openApp(page, '/courses/motion-and-forces');
  await findControl(page, 'Placement test').click();
  await findControl(page, 'Start the test').click();

  let placement = createPlacementTest(LESSONS, createSeed(NOW));
  for (let step = findCurrentQuestion(placement); step; step = findCurrentQuestion(placement)) {
    const isKnown = knownSteps.includes(step);
    if (isKnown) {
      await enterAnswer(page, step.task);
    }
    await findControl(page, isKnown ? 'Next' : 'I don’t know').click();
    placement = recordPlacementAnswer(placement, isKnown);
  }
  await findControl(page, 'Go to the trail').click();

  await expect(findControl(page, `${LESSONS[4].title}, available`)).toBeVisible();
});

test('a set of five training tasks starts a streak', async ({ page }) => {
  const [lesson] = LESSONS;
  const pool = {
    lessonIds: [lesson.id],
    templates: readBuiltPack('training-physics').templates,
    reviews: EMPTY_REVIEWS,
    readLesson: async () => lesson,
  };
  await openApp(page, '/training', { progress: buildProgress({ doneLessonIds: [lesson.id] }) });
  await findControl(page, 'Start training').click();

  let session = createTrainingSession('mixed', createSeed(NOW));
  while (!isSetComplete(session)) {
    const item = await chooseNextTask(session, pool, NOW);
    await completeSteps(page, [item]);
    session = recordTrainingAnswer(session, item, true);
  }

  await expect(findControl(page, '5 of 5 correct', 'group')).toBeVisible();
  await expect(findControl(page, '1 day streak', 'group')).toBeVisible();
  await expectAccessible(page, 'Set done');
});
