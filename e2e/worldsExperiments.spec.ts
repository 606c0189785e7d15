import { EXPERIMENT_IDS } from '@tawny/domain/experiments';
import { CASE_PICTURE_SIZE } from '@tawny/domain/puzzles';
import sharp from 'sharp';

import { expectAccessibleWorld } from './support/accessibility';
import { findControl } from './support/findControl';
import { expect, openApp, test } from './support/fixtures';
import { clickWithin, dispatchZoomInPinch, dragWithin } from './support/gestures';
import { readBuiltPack } from '../dev/testing/builtContent';
import { MIN_TOUCH_SIZE } from '../src/theme/spacing';

/** Each drag gives the first slider a different value. */
const TRIAL_DRAGS = [
  { startX: 0.95, endX: 0.05 },
  { startX: 0.3, endX: 0.7 },
  { startX: 0.3, endX: 0.7 },
];

const findCell = (page, row, column) =>
  page.getByRole('button', { name: `Row ${row}, column ${column},` });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const id of EXPERIMENT_IDS) {
  test(`${id} leads from a prediction through three trials to a conclusion`, async ({ page }) => {
    const { alt, prediction, conclusion, explanation } = readBuiltPack(`scene-experiment-${id}`);
    const stage = findControl(page, alt, 'img');
    await openApp(page, `/worlds/${id}`);
    await findControl(page, prediction.answer).click();

    for (const [index, { startX, endX }] of TRIAL_DRAGS.entries()) {
      await dragWithin(stage, [startX, 0.5], [endX, 0.5]);
      await stage.click();
      await expect(page.getByRole('group', { name: `Run ${index + 1}:` })).toBeAttached();
    }
    await findControl(page, 'Draw a conclusion').click();
    await expectAccessibleWorld(page);
    await findControl(page, conclusion.answer).click();

    await expect(page.getByText(explanation)).toBeVisible();
    await expect(page.getByText('This scene couldn’t be drawn')).toBeHidden();
  });
}

test('a case is solved from clues tapped in its picture', async ({ page }) => {
  const { title, alt, clues, verdict, proof } = readBuiltPack('scene-case-burst-pipe');
  const picture = findControl(page, alt, 'img');
  await openApp(page, '/worlds/knowledge-detective');
  await findControl(page, title).click();

  for (const { x, y } of clues) {
    await clickWithin(picture, [x / CASE_PICTURE_SIZE, y / CASE_PICTURE_SIZE]);
  }
  await findControl(page, 'Solve the case').click();
  await expectAccessibleWorld(page);
  await findControl(page, verdict.answer).click();
  await findControl(page, proof.clue, 'radio').click();
  await findControl(page, 'Present this clue').click();

  await expect(page.getByText('Case closed')).toBeVisible();
});

test('a nonogram is solved by dragging and tapping', async ({ page }) => {
  await openApp(page, '/worlds/logic-puzzles');
  await findControl(page, 'Mosaics', 'radio').click();

  for (const [row, first, last] of [
    [2, 1, 5],
    [3, 1, 5],
    [4, 2, 4],
  ]) {
    await findCell(page, row, first).dragTo(findCell(page, row, last), { steps: 12 });
  }
  for (const [row, column] of [
    [1, 2],
    [1, 4],
    [5, 3],
  ]) {
    await findCell(page, row, column).click();
  }

  await expect(findControl(page, 'Puzzle 1, solved', 'radio')).toBeVisible();
  await expectAccessibleWorld(page);
});

test('formula art is reshaped by a drag and shared as an image', async ({ page }) => {
  await openApp(page, '/worlds/formula-art');
  await findControl(page, 'Sunflower', 'radio').click();
  await dragWithin(page.getByRole('img', { name: 'Sunflower with' }), [0.2, 0.5], [0.9, 0.5]);
  await expect(page.getByText('a = 140°')).toBeVisible();
  await expectAccessibleWorld(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findControl(page, 'Share image').click(),
  ]);

  const [red, , blue] = (await sharp(await download.path()).stats()).channels;
  expect(red.mean).toBeGreaterThan(blue.mean);
});

test('a drag across the periodic table selects the element under the finger', async ({ page }) => {
  await openApp(page, '/worlds/periodic-table');

  await dragWithin(
    page.getByRole('img', { name: 'The whole periodic table' }),
    [0.2, 0.4],
    [11.5 / 18, 5.5 / 9.4],
  );

  await expect(page.getByText('80 · Transition metal · liquid')).toBeVisible();
  await expect(findControl(page, '80, Mercury', 'radio')).toBeInViewport();
  await expectAccessibleWorld(page);
});

test('a stroke drawn in the Game of Life can be erased', async ({ page }) => {
  const grid = page.getByRole('img', { name: 'The grid of cells' });
  await openApp(page, '/worlds/game-of-life');
  await findControl(page, 'Clear').click();
  await expect(findControl(page, 'Alive: 0', 'group')).toBeVisible();
  await dragWithin(grid, [0.3, 0.4], [0.7, 0.4]);
  await expect(page.getByRole('group', { name: /^Alive: \d\d$/ })).toBeVisible();
  await expectAccessibleWorld(page);

  await findControl(page, 'Erase', 'radio').click();
  await dragWithin(grid, [0.9, 0.4], [0.1, 0.4]);

  await expect(findControl(page, 'Alive: 0', 'group')).toBeVisible();
});

test('a pinch enlarges the Game of Life without drawing', async ({ page }) => {
  const grid = page.getByRole('img', { name: 'The grid of cells' });
  await openApp(page, '/worlds/game-of-life');
  await findControl(page, 'Clear').click();

  await dispatchZoomInPinch(grid);

  // At the initial zoom this stroke covers more than 10 cells.
  await dragWithin(grid, [0.3, 0.4], [0.6, 0.4]);
  await expect(page.getByRole('group', { name: /^Alive: [1-9]$/ })).toBeVisible();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  async function expectTouchSize(locator) {
    await expect(locator).toBeInViewport({ ratio: 1 });
    await expect(async () => {
      const { width, height } = await locator.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    }).toPass();
  }

  for (const { title, puzzles } of readBuiltPack('scene-puzzles').sets) {
    test(`the largest board of ${title} has cells of touch size`, async ({ page }) => {
      const sizes = puzzles.map(({ size }) => size);
      const maxSize = Math.max(...sizes);
      await openApp(page, '/worlds/logic-puzzles');

      await findControl(page, title, 'radio').click();
      await findControl(page, `Puzzle ${sizes.indexOf(maxSize) + 1}`, 'radio').click();

      await expectTouchSize(findCell(page, maxSize, maxSize));
    });
  }

  test('a found clue leaves the case’s button in view', async ({ page }) => {
    const clueButton = page.getByRole('button', { name: 'Show me a clue' });
    await openApp(page, '/worlds/knowledge-detective');
    await findControl(page, 'The scorched table').click();

    await clueButton.click();

    await expect(findControl(page, 'Window', 'radio')).toBeVisible();
    await expect(clueButton).toBeInViewport({ ratio: 1 });
  });

  test('the periodic table opens with tiles of touch size', async ({ page }) => {
    await openApp(page, '/worlds/periodic-table');

    await expectTouchSize(findControl(page, '7, Nitrogen', 'radio'));
  });
});
