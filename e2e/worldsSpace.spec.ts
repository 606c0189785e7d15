import { expectAccessibleWorld } from './support/accessibility';
import { countPixels } from './support/countPixels';
import { findControl } from './support/findControl';
import { connectApi, expect, FIXED_TIME, openApp, test } from './support/fixtures';
import { clickWithin, dispatchZoomInPinch, dragWithin } from './support/gestures';
import { CAMERA_DISTANCE, RELATIVE_FOCAL_LENGTH } from '../src/utils/journey/blackHoleShader';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => page.clock.setFixedTime(FIXED_TIME));

async function openBlackHole(page) {
  await openApp(page, '/worlds/space-journey');
  await findControl(page, 'Black hole', 'radio').click();
}

/** In Schwarzschild radii, from the area of the rendered shadow. */
async function measureShadowImpactParameter(page) {
  const { left, right, size } = await countPixels(
    page,
    ({ red, green, blue }) => red + green + blue === 0,
  );
  const angularRadius = Math.atan(
    Math.sqrt((left + right) / Math.PI) / (RELATIVE_FOCAL_LENGTH * size),
  );
  return (CAMERA_DISTANCE * Math.sin(angularRadius)) / Math.sqrt(1 - 1 / CAMERA_DISTANCE);
}

test('the space journey zooms from Earth to the observable universe', async ({ page }) => {
  await openApp(page, '/worlds');
  await page.getByRole('button', { name: 'Space journey' }).last().click();
  const stage = page.getByRole('img', { name: 'true relative sizes' });
  await stage.click();
  await expect(findControl(page, 'Earth', 'heading')).toBeVisible();
  await expectAccessibleWorld(page);

  const slider = page.getByRole('slider', { name: 'Scale' });
  await dragWithin(stage, [0.5, 0.2], [0.5, 0.8]);
  await expect(slider).toHaveAttribute('aria-valuetext', /10⁸ m/);
  await clickWithin(slider.getByTestId('native-slider'), [0.997, 0.5]);
  await expect(slider).toHaveAttribute('aria-valuetext', /10²[⁶⁷] m/);

  await stage.click();
  await expect(findControl(page, 'Observable universe', 'heading')).toBeVisible();
});

test('a pinch zooms the space journey in', async ({ page }) => {
  await openApp(page, '/worlds/space-journey');
  const stage = page.getByRole('img', { name: 'true relative sizes' });

  await dispatchZoomInPinch(stage);
  await dispatchZoomInPinch(stage);

  await expect(page.getByRole('slider', { name: 'Scale' })).toHaveAttribute(
    'aria-valuetext',
    /10[⁴⁵⁶] m/,
  );
});

test('the black hole’s shadow matches the critical impact parameter within 2%', async ({
  page,
}) => {
  const expected = (3 * Math.sqrt(3)) / 2;
  await openBlackHole(page);

  await page.getByRole('checkbox', { name: 'Gas disc' }).click();

  await expect
    .poll(async () => Math.abs((await measureShadowImpactParameter(page)) / expected - 1))
    .toBeLessThan(0.02);
});

test('the approaching side of the black hole’s disc is brighter', async ({ page }) => {
  await openBlackHole(page);

  await expect(async () => {
    const { left, right } = await countPixels(page, ({ red, green }) => red > 240 && green > 220);
    expect(left).toBeGreaterThan(5 * right);
  }).toPass();
});

test('the live sky finds a star from a chosen city, and turns red', async ({ page }) => {
  await openApp(page, '/worlds/live-sky');
  await page.getByRole('searchbox').fill('nairobi');
  await findControl(page, 'Nairobi, Kenya').click();
  await findControl(page, 'Search the sky').click();
  await page.getByRole('searchbox').fill('sirius');
  await page.getByRole('button', { name: /^Sirius/ }).click();
  await findControl(page, 'Turn to Sirius').click();
  await findControl(page, 'Close details').click();

  const starMap = page.getByRole('img', { name: 'Star map' });
  await clickWithin(starMap, [0.5, 0.3]);
  await expect(findControl(page, 'Sirius', 'heading')).toBeVisible();
  await expectAccessibleWorld(page);
  await dragWithin(starMap, [0.3, 0.35], [0.7, 0.35]);
  await clickWithin(starMap, [0.5, 0.3]);
  await expect(findControl(page, 'Sirius', 'heading')).toBeHidden();

  const countWhitePixels = async () => (await countPixels(page, ({ green }) => green > 200)).left;
  await expect.poll(countWhitePixels).toBeGreaterThan(20);
  await findControl(page, 'Turn red light on').click();
  await expect.poll(countWhitePixels).toBe(0);
});

test('panning the sky causes no React commit', async ({ page }) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  await openApp(page, '/worlds/live-sky', {
    sky: { city: { name: 'Nairobi', latitude: -1.28, longitude: 36.82 } },
  });
  const starMap = page.getByRole('img', { name: 'Star map' });
  await starMap.waitFor();

  // Repeats until the commits of start-up have ended.
  await expect(async () => {
    const initialCount = await page.evaluate(() => window.commitCount);
    await dragWithin(starMap, [0.3, 0.35], [0.7, 0.35]);
    expect(initialCount).toBeGreaterThan(0);
    expect(await page.evaluate(() => window.commitCount)).toBe(initialCount);
  }).toPass();
});

test('the weather globe spins and reads out the API’s data', async ({ page, context, api }) => {
  await connectApi(context, api);
  await openApp(page, '/worlds/earth-weather');
  await expect(page.getByText(/^Updated/)).toBeVisible();

  await findControl(page, 'Temperature', 'radio').click();
  await expect
    .poll(async () => (await countPixels(page, ({ red, blue }) => red > blue + 60)).left)
    .toBeGreaterThan(20_000);
  const globe = page.getByRole('img', { name: 'Drag to spin' });
  await dragWithin(globe, [0.5, 0.6], [0.5, 0.3]);
  await globe.click();

  await expect(page.getByRole('heading', { name: /° S, / })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Temperature: .+ °C$/ })).toBeVisible();
  await expectAccessibleWorld(page);
});

test('the orrery moves its planets while it plays', async ({ page }) => {
  await openApp(page, '/worlds/orrery');
  await findControl(page, 'Next planet').click();
  await expect(page.getByText('One orbit takes 88 days')).toBeVisible();
  await expectAccessibleWorld(page);
  const marsLabel = page.getByText('Mars', { exact: true });
  const initialBox = await marsLabel.boundingBox();

  await findControl(page, 'Fast', 'radio').click();

  await expect.poll(() => marsLabel.boundingBox()).not.toEqual(initialBox);
});

test('the fractal explorer zooms and draws the Julia set of a landmark', async ({ page }) => {
  const countInteriorPixels = async () =>
    (await countPixels(page, ({ red, blue }) => red + blue < 16)).right;
  await openApp(page, '/worlds/fractal-explorer');

  await page.getByRole('img', { name: 'The fractal' }).click();
  await expect(page.getByRole('group', { name: 'Zoom: 2×' })).toBeVisible();
  await expectAccessibleWorld(page);
  await expect.poll(countInteriorPixels).toBeGreaterThan(40_000);

  await findControl(page, 'Elephant valley', 'radio').click();
  await findControl(page, 'Julia', 'radio').click();
  await expect(page.getByRole('group', { name: /^Constant: 0\.28/ })).toBeVisible();
  await expect.poll(countInteriorPixels).toBeLessThan(25_000);
});
