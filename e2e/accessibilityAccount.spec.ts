import { buildProgress } from '@tawny/domain/testing';

import { pressAndScan, SCAN_OPTIONS, waitAndScan } from './support/accessibility';
import { findControl, pressBack } from './support/findControl';
import { connectApi, openApp, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.use(SCAN_OPTIONS);

/** From Settings, uploads the device's progress to the account of `email` and signs out. */
async function syncAndSignOut(page, api, email) {
  await signIn(page, api, email);
  await page.getByText(/^Last synced/).waitFor();
  await findControl(page, 'Sign out').click();
  await findControl(page, 'Yes, sign out').click();
}

test('the profile, settings and account screens pass axe', async ({ page, context, api }) => {
  await connectApi(context, api);
  await openApp(page, '/hub');
  await findControl(page, 'Request a topic').click();
  await pressAndScan(page, 'Sign in', 'Email me a code');
  await findControl(page, 'Email', 'textbox').fill('axe-form@example.com');
  await pressAndScan(page, 'Email me a code', 'Check your email');
  await page.getByRole('button', { name: 'Close' }).click();
  await signIn(page, api, 'axe@example.com');
  await findControl(page, 'Topic', 'textbox').fill('volcanoes');
  await page.route(/\/topics$/, (route) => route.abort('connectionrefused'), { times: 1 });
  await pressAndScan(page, 'Create posts', 'Tawny couldn’t connect');
  await pressAndScan(page, 'Try again', 'posts ready');
  await pressBack(page);
  await pressAndScan(page, 'Profile', 'Badges', 'tab');
  await pressAndScan(page, 'Settings', 'Last synced');
  await pressAndScan(page, 'Your subjects', 'Mathematics');
  await pressBack(page);
  await pressAndScan(page, 'Support Tawny', 'Help keep learning free');
  await pressBack(page);
  await pressAndScan(page, 'About', 'Credits');
  await pressAndScan(page, 'Credits', 'Nunito');
  await pressBack(page);
  await pressBack(page);
  await pressAndScan(page, 'Delete account', 'Deleted for good');
  await pressAndScan(page, 'Delete my account', 'Delete this account?');
  await pressAndScan(page, 'Delete for good', 'Your account is deleted');
});

test('the choice to merge or replace progress passes axe', async ({ page, context, api }) => {
  await connectApi(context, api);
  await openApp(page, '/settings', { progress: buildProgress({ xp: 40 }) });
  await syncAndSignOut(page, api, 'axe-first@example.com');
  await syncAndSignOut(page, api, 'axe-second@example.com');
  await pressBack(page);
  await findControl(page, 'Hub', 'tab').click();
  await findControl(page, 'Save').click();
  await findControl(page, 'Request a topic').click();
  await signIn(page, api, 'axe-first@example.com');
  await waitAndScan(page, 'Two sets of progress');
  await pressAndScan(page, 'Replace this device’s progress', 'Removed from this device');
});
