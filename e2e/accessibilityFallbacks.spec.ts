import { pressAndScan, SCAN_OPTIONS, waitAndScan } from './support/accessibility';
import { findControl, pressBack } from './support/findControl';
import { openApp, test } from './support/fixtures';

test.use(SCAN_OPTIONS);

test('an unknown deep link and the empty states pass axe', async ({ page }) => {
  await openApp(page, '/lessons/unknown-lesson');
  await waitAndScan(page, 'This isn’t here any more');
  await findControl(page, 'Go back').click();
  await pressAndScan(page, 'Training', 'Finish a lesson to start training');
  await pressBack(page);
  await findControl(page, 'Search lessons').click();
  await findControl(page, 'Search lessons', 'searchbox').fill('qzxqzx');
  await waitAndScan(page, 'No lessons found');
  await pressBack(page);
  await findControl(page, 'Hub', 'tab').click();
  await pressAndScan(page, 'Collection', 'Save posts to find them here');
});

test('the unreadable-data and failed-save notices pass axe', async ({ page }) => {
  await openApp(page, '/settings', { progress: 'invalid state' });
  await waitAndScan(page, 'Some saved data couldn’t be read');
  await findControl(page, 'OK').click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage quota exceeded', 'QuotaExceededError');
    };
  });
  await pressAndScan(page, 'Haptics', 'Your latest changes aren’t saved yet', 'switch');
});

test('an unreadable pack and the error boundary pass axe', async ({ page }) => {
  await page.route(/credits[^/]*\.pack/, (route) => route.abort());
  // The daily moment formats its date while it renders.
  await page.addInitScript(() => {
    // eslint-disable-next-line no-extend-native -- Injects the fault into this page only.
    Date.prototype.toLocaleDateString = () => {
      throw new RangeError('injected render error');
    };
  });
  await openApp(page, '/about/credits');
  await waitAndScan(page, 'This didn’t open');
  await pressBack(page);
  await pressAndScan(page, 'moment', 'Something went wrong');
});
