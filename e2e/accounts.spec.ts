import { buildProgress } from '@tawny/domain/testing';

import { findControl } from './support/findControl';
import { connectApi, expect, isApiUrl, openApp, test, waitForStoredText } from './support/fixtures';
import { completeSteps } from './support/lessonDriver';
import { signIn } from './support/signIn';
import { readLessons } from '../dev/testing/builtContent';

const [FIRST_LESSON] = readLessons('motion-and-forces');
const GUEST_PATH_PATTERN = /^\/(auth\/.+|content\/.+|weather\/live|owl)$/;

async function passFirstLesson(page) {
  await completeSteps(page, FIRST_LESSON.steps);
  await findControl(page, 'Back to the trail').click();
  await waitForStoredText(page, 'progress', FIRST_LESSON.id);
}

test('acceptance check 11: device B shows the XP and owl items of device A', async ({
  page: deviceA,
  browser,
  api,
}) => {
  await connectApi(deviceA.context(), api);
  await openApp(deviceA, `/lessons/${FIRST_LESSON.id}`, { progress: buildProgress({ xp: 40 }) });
  await passFirstLesson(deviceA);
  await deviceA.goto('/profile');
  await findControl(deviceA, 'Hat', 'tab').click();
  await findControl(deviceA, 'Party hat', 'radio').click();
  await findControl(deviceA, 'Settings').click();
  await signIn(deviceA, api, 'ada@example.com');
  await expect(deviceA.getByText(/^Last synced/)).toBeVisible();

  const deviceB = await browser.newPage();
  await connectApi(deviceB.context(), api);
  await deviceB.goto('/');
  await signIn(deviceB, api, 'ada@example.com');
  await findControl(deviceB, 'Choose later').click();
  await findControl(deviceB, 'Profile', 'tab').click();
  await findControl(deviceB, 'Hat', 'tab').click();

  await expect(findControl(deviceB, '50 XP', 'group')).toBeVisible();
  await expect(findControl(deviceB, 'Party hat', 'radio')).toBeChecked();
  await deviceB.close();
});

test('a guest calls only the public routes, without credentials', async ({
  page,
  context,
  api,
}) => {
  const requests = [];
  context.on('request', (request) => isApiUrl(new URL(request.url())) && requests.push(request));
  await connectApi(context, api);

  await page.goto('/');
  await findControl(page, 'Continue without account').click();
  await findControl(page, 'Choose later').click();
  await waitForStoredText(page, 'settings', '"isOnboarded":true');
  await page.goto(`/lessons/${FIRST_LESSON.id}`);
  await passFirstLesson(page);
  await page.goto('/code/lessons/java-main');
  await findControl(page, 'Run').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.goto('/');
  await expect(findControl(page, 'Home', 'tab')).toBeVisible();
  await findControl(page, 'Hub', 'tab').click();
  for (const label of ['Like', 'Save', 'Request a topic', 'Back']) {
    await findControl(page, label).click();
  }
  for (const label of ['Home', 'Learn', 'Hub', 'Worlds', 'Profile']) {
    await findControl(page, label, 'tab').click();
  }
  await findControl(page, 'Snowy feathers', 'radio').click();
  await findControl(page, 'Settings').click();
  await findControl(page, 'Ask Tawny').click();
  await page.getByLabel('Your question').fill('Why is the sky blue?');
  await Promise.all([page.waitForResponse(/\/owl$/), findControl(page, 'Send').click()]);

  const paths = requests.map((request) => request.url().replace(/^http:\/\/[^/]+/, ''));
  expect(paths).toEqual(expect.arrayContaining(['/content/manifest', '/owl']));
  expect(paths.filter((path) => !GUEST_PATH_PATTERN.test(path))).toEqual([]);
  expect(requests.filter((request) => request.headers().authorization)).toEqual([]);
});
