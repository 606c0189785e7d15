import { buildCoursePack, buildSortTask, buildTaskStep } from '@tawny/domain/testing';

import { expect, openApp, test } from './support/fixtures';
import { getCenter, swipeVertically } from './support/gestures';
import { readLessons } from '../dev/testing/builtContent';

const COURSE_ID = 'motion-and-forces';
const TASK = buildSortTask({
  answer: [
    'Snail',
    'A tortoise that walks up a long and steep hill in the midday sun, with a rest at every bend',
    'Walker',
    'A horse at full gallop over open ground',
    'Cheetah',
    'Falcon',
  ],
});

function findRow(page, position) {
  return page.getByRole('button', { name: `, ${position} of 6` });
}

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

test.describe('six sort items in a scrolling step', () => {
  test.beforeEach(async ({ page }) => {
    const [lesson] = readLessons(COURSE_ID);
    const pack = buildCoursePack({ lessons: [{ ...lesson, steps: [buildTaskStep(TASK)] }] });
    await page.route(new RegExp(`course-${COURSE_ID}.*\\.pack`), (route) =>
      route.fulfill({ json: pack }),
    );
    await openApp(page, `/lessons/${lesson.id}`);
    await findRow(page, 1).tap({ trial: true });
  });

  test('dragging a handle moves the item', async ({ page }) => {
    const draggedText = await findRow(page, 1).innerText();
    const { y: targetY } = await getCenter(findRow(page, 3));

    await swipeVertically(page, await getCenter(page.getByTestId('drag-handle').first()), targetY);

    await expect(findRow(page, 3)).toHaveText(draggedText);
  });

  test('swiping elsewhere scrolls and keeps the order', async ({ page }) => {
    const swipedText = await findRow(page, 3).innerText();
    const start = await getCenter(findRow(page, 3));

    await swipeVertically(page, start, start.y - 160);

    await expect(page.getByRole('heading', { name: TASK.prompt })).not.toBeInViewport();
    await expect(findRow(page, 3)).toHaveText(swipedText);
  });
});
