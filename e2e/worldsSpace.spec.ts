import sharp from 'sharp';

import { expectAccessibleWorld } from './support/accessibility';
import { connectApi, expect, openApp, test } from './support/fixtures';
import { pinchOpen } from './support/pinch';
import { CAMERA_DISTANCE, RELATIVE_FOCAL_LENGTH } from '../src/utils/journey/blackHoleShader';

const NAIROBI_NIGHT = '2027-01-08T19:00Z';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function dragStage(page, deltaX, deltaY = 0) {
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200 + deltaX, 300 + deltaY, { steps: 6 });
  await page.mouse.up();
}

/** Counts the matching pixels in each half of the largest square at the centre of the canvas. */
async function countPixels(page, isMatch) {
  const box = await page.locator('canvas').last().boundingBox();
  const size = Math.min(box.width, box.height);
  const clip = {
    x: box.x + (box.width - size) / 2,
    y: box.y + (box.height - size) / 2,
    width: size,
    height: size,
  };
  const { data, info } = await sharp(await page.screenshot({ clip, scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const counts = { left: 0, right: 0, size };
  for (let index = 0; index < info.width * info.height; index += 1) {
    const [red, green, blue] = data.subarray(index * info.channels);
    counts[index % info.width < info.width / 2 ? 'left' : 'right'] += Number(
      isMatch({ red, green, blue }),
    );
  }
  return counts;
}

async function openBlackHole(page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/worlds/space-journey');
  await getRadio(page, 'Black hole').click();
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
  await expect(getHeading(page, 'Earth')).toBeVisible();
  await expectAccessibleWorld(page);

  const slider = page.getByRole('slider', { name: 'Scale' });
  await dragStage(page, 0, 400);
  await expect(slider).toHaveAttribute('aria-valuetext', /10⁸ m/);
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height - 18 } });
  await expect(slider).toHaveAttribute('aria-valuetext', /10²[⁶⁷] m/);

  await expect(async () => {
    await stage.click();
    await expect(getHeading(page, 'Observable universe')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a pinch zooms the space journey in', async ({ page }) => {
  await openApp(page, '/worlds/space-journey');
  const stage = page.getByRole('img', { name: 'true relative sizes' });

  await pinchOpen(stage);
  await pinchOpen(stage);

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
  await page.clock.setFixedTime(NAIROBI_NIGHT);
  await openApp(page, '/worlds/live-sky');
  await page.getByRole('searchbox').fill('nairobi');
  await getButton(page, 'Nairobi, Kenya').click();
  await getButton(page, 'Search the sky').click();
  await page.getByRole('searchbox').fill('sirius');
  await page.getByRole('button', { name: /^Sirius/ }).click();
  await getButton(page, 'Turn to Sirius').click();
  await getButton(page, 'Close details').click();

  const starMap = page.getByRole('img', { name: 'Star map' });
  await starMap.click();
  await expect(getHeading(page, 'Sirius')).toBeVisible();
  await expectAccessibleWorld(page);
  await dragStage(page, 150);
  await starMap.click();
  await expect(getHeading(page, 'Sirius')).toBeHidden();

  const countWhitePixels = async () => (await countPixels(page, ({ green }) => green > 200)).left;
  await expect.poll(countWhitePixels).toBeGreaterThan(20);
  await getButton(page, 'Turn red light on').click();
  await expect.poll(countWhitePixels).toBe(0);
});

test('panning the sky causes no React commit', async ({ page }) => {
  await page.clock.setFixedTime(NAIROBI_NIGHT);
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
  await page.getByRole('img', { name: 'Star map' }).waitFor();

  // Repeats until the commits of start-up have ended.
  await expect(async () => {
    const initialCount = await page.evaluate(() => window.commitCount);
    await dragStage(page, 150);
    expect(initialCount).toBeGreaterThan(0);
    expect(await page.evaluate(() => window.commitCount)).toBe(initialCount);
  }).toPass();
});

test('the weather globe spins and reads out the API’s data', async ({ page, context, api }) => {
  await connectApi(context, api);
  await openApp(page, '/worlds/earth-weather');
  await expect(page.getByText(/^Updated/)).toBeVisible();

  await getRadio(page, 'Temperature').click();
  await expect
    .poll(async () => (await countPixels(page, ({ red, blue }) => red > blue + 60)).left)
    .toBeGreaterThan(20_000);
  await dragStage(page, 0, -200);
  await page.getByRole('img', { name: 'Drag to spin' }).click();

  await expect(page.getByRole('heading', { name: /° S, / })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Temperature: .+ °C$/ })).toBeVisible();
  await expectAccessibleWorld(page);
});

test('the orrery moves its planets while it plays', async ({ page }) => {
  await openApp(page, '/worlds/orrery');
  await getButton(page, 'Next planet').click();
  await expect(page.getByText('One orbit takes 88 days')).toBeVisible();
  await expectAccessibleWorld(page);
  const marsLabel = page.getByText('Mars', { exact: true });
  const initialBox = await marsLabel.boundingBox();

  await getRadio(page, 'Fast').click();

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

  await getRadio(page, 'Elephant valley').click();
  await getRadio(page, 'Julia').click();
  await expect(page.getByRole('group', { name: /^Constant: 0\.28/ })).toBeVisible();
  await expect.poll(countInteriorPixels).toBeLessThan(25_000);
});
