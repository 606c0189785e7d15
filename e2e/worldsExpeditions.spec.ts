import { expectAccessibleWorld } from './support/accessibility';
import { connectApi, expect, openApp, test } from './support/fixtures';
import { dragWithin } from './support/gestures';

const EXPEDITIONS = [
  { id: 'deep-sea', firstDiscovery: 'Clownfish', middleZone: 'Midnight zone' },
  { id: 'human-body', firstDiscovery: 'Enamel', middleZone: 'Stomach' },
  { id: 'earth-history', firstDiscovery: 'Earth forms', middleZone: 'Palaeozoic seas' },
  { id: 'earth-core', firstDiscovery: 'Earthworm', middleZone: 'Upper mantle' },
  { id: 'atmosphere', firstDiscovery: 'Tallest tree', middleZone: 'Mesosphere' },
  { id: 'hand-to-quarks', firstDiscovery: 'Your hand', middleZone: 'Molecules' },
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { id, firstDiscovery, middleZone } of EXPEDITIONS) {
  test(`the ${id} expedition opens a discovery and jumps by its gauge`, async ({ page }) => {
    await openApp(page, `/worlds/${id}`);

    await page.getByRole('button', { name: firstDiscovery }).click();
    await expect(page.getByRole('heading', { name: firstDiscovery })).toBeVisible();
    await expectAccessibleWorld(page);

    await page.getByRole('img', { name: 'gauge' }).click();
    await expect(page.getByRole('radio', { name: middleZone })).toBeChecked();
  });
}

test('an upward expedition stays at its start when a tablet rotates', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, '/worlds/atmosphere');
  const hint = page.getByText('Swipe down to climb');
  await expect(hint).toBeInViewport();

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect.poll(async () => (await hint.boundingBox()).y).toBeGreaterThan(820);
  await expect(hint).toBeInViewport();
});

test('the time machine travels by typing and by dragging', async ({ page }) => {
  await openApp(page, '/worlds/time-machine');

  await page.getByRole('searchbox').fill('44 BC');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Julius Caesar' })).toBeVisible();
  await expectAccessibleWorld(page);

  const timeline = page.getByRole('img', { name: 'Landmarks along a timeline' });
  await dragWithin(timeline, [0.9, 0.5], [0.1, 0.5]);
  await expect(page.getByRole('heading', { name: /^\d{3} CE$/ })).toBeVisible();
});

test('the rabbit hole keeps a trail across a reload', async ({ page, context, api }) => {
  await connectApi(context, api);
  await openApp(page, '/worlds/rabbit-hole');
  await page.getByRole('button', { name: 'Explore: Why is the sky blue?' }).click();
  await page.getByRole('button', { name: 'Explore: Gravity' }).click();
  await expect(page.getByRole('button', { name: 'Step 2: Gravity' })).toBeVisible();
  await expectAccessibleWorld(page);

  await page.reload();
  await page.getByRole('button', { name: 'Open trail' }).click();

  await expect(page.getByRole('heading', { name: 'Gravity' })).toBeVisible();
});
