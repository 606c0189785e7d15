import { EXPERIMENT_IDS } from '@tawny/domain/experiments';
import { addHours } from 'date-fns';

import { findControl } from './support/findControl';
import { expect, FIXED_TIME, openApp, test } from './support/fixtures';
import { readBuiltPack } from '../dev/testing/builtContent';

/** The longest step that `useFrameLoop` takes. */
const FRAME_DURATION_MS = 100;
/** A scene that is not animated changes at most twice: at its first frame and at its result. */
const MIN_CHANGE_COUNT = 3;

test.use({
  contextOptions: { reducedMotion: 'no-preference' },
  viewport: { width: 360, height: 640 },
});
test.beforeEach(({ page }) => page.clock.install({ time: FIXED_TIME }));

/** From here on, frames run only when the test advances the clock. */
function pauseClock(page) {
  return page.clock.pauseAt(addHours(FIXED_TIME, 1));
}

/** Advances a paused clock frame by frame until `stage` has changed `MIN_CHANGE_COUNT` times. */
async function expectAnimation(stage) {
  const page = stage.page();
  const clip = await stage.boundingBox();
  const screenshots = new Set();
  await expect(async () => {
    screenshots.add((await page.screenshot({ clip })).toString('base64'));
    await page.clock.fastForward(FRAME_DURATION_MS);
    expect(screenshots.size).toBeGreaterThan(MIN_CHANGE_COUNT);
  }).toPass({ intervals: [0] });
}

for (const id of EXPERIMENT_IDS) {
  test(`${id} animates a trial before it records the result`, async ({ page }) => {
    const { action, alt, prediction } = readBuiltPack(`scene-experiment-${id}`);
    const result = page.getByRole('group', { name: 'Run 1:' });
    await openApp(page, `/worlds/${id}`);
    await findControl(page, prediction.answer).click();
    await pauseClock(page);

    await findControl(page, action).click();

    await expectAnimation(findControl(page, alt, 'img'));
    await expect(result).not.toBeAttached();
    await page.clock.resume();
    await expect(result).toBeInViewport();
  });
}

test('the Game of Life plays as it opens', async ({ page }) => {
  const stage = page.getByRole('img', { name: 'The grid of cells' });

  await openApp(page, '/worlds/game-of-life');

  await expect(page.getByRole('group', { name: /^Generation: [1-9]/ })).toBeVisible();
  await pauseClock(page);
  await expectAnimation(stage);
});

test('the black hole’s disc turns as it opens', async ({ page }) => {
  const stage = page.getByRole('img', { name: 'A black hole' });
  await openApp(page, '/worlds/space-journey');

  await findControl(page, 'Black hole', 'radio').click();

  await stage.waitFor();
  await pauseClock(page);
  await expectAnimation(stage);
});

test('the orrery animates its planets while it plays', async ({ page }) => {
  const stage = page.getByRole('img', { name: 'The planets around the Sun' });
  await openApp(page, '/worlds/orrery');

  await findControl(page, 'Play').click();

  await pauseClock(page);
  await expectAnimation(stage);
});
