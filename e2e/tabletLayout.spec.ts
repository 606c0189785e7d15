import { buildProgress } from '@tawny/domain/testing';

import { findControl } from './support/findControl';
import { expect, openApp, test } from './support/fixtures';
import { completeSteps, enterAnswer } from './support/lessonDriver';
import { readBuiltPack, readLessons } from '../dev/testing/builtContent';

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };
const MAX_FOOTER_GAP = 80;
const [LESSON] = readLessons('motion-and-forces');
const SORT_INDEX = LESSON.steps.findIndex(
  ({ task, mediaRef }) => task?.type === 'sort' && mediaRef,
);
const SORT_STEP = LESSON.steps[SORT_INDEX];

test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: PORTRAIT });

async function openSortTask(page) {
  await openApp(page, `/lessons/${LESSON.id}`);
  await completeSteps(page, LESSON.steps.slice(0, SORT_INDEX));
}

test('Training with one done lesson fills a portrait tablet', async ({ page }) => {
  await openApp(page, '/training', { progress: buildProgress({ doneLessonIds: [LESSON.id] }) });

  const subjectBox = await findControl(page, 'Physics', 'checkbox').boundingBox();
  const buttonBox = await findControl(page, 'Start training').boundingBox();

  expect(buttonBox.y - subjectBox.y - subjectBox.height).toBeLessThan(MAX_FOOTER_GAP);
});

test('a landscape tablet shows a figure and its whole task without scrolling', async ({ page }) => {
  const { figure } = readBuiltPack('course-motion-and-forces').media[SORT_STEP.mediaRef];
  await page.setViewportSize(LANDSCAPE);

  await openSortTask(page);

  await expect(findControl(page, figure.alt)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Drag by the handle')).toBeInViewport({ ratio: 0.99 });
});

test('an unchecked order survives the rotation to two columns', async ({ page }) => {
  await openSortTask(page);
  await enterAnswer(page, SORT_STEP.task);

  await page.setViewportSize(LANDSCAPE);
  await findControl(page, 'Check').click();

  await expect(page.getByRole('button', { name: /, correct$/ })).toHaveCount(
    SORT_STEP.task.answer.length,
  );
});
