import { buildProgress, buildTapTask, buildTaskStep, buildTextStep } from '@tawny/domain/testing';

import { expectAccessible } from './support/accessibility';
import { findControl } from './support/findControl';
import { connectApi, expect, FIXED_TIME, openApp, test } from './support/fixtures';
import { completeSteps, enterAnswer } from './support/lessonDriver';
import { signIn } from './support/signIn';
import { readBuiltPack, readLessons } from '../dev/testing/builtContent';

const LESSONS = readLessons('motion-and-forces');
const TASK_TYPES = ['tap', 'sort', 'match', 'estimate', 'timeline', 'gap'];

test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 360, height: 640 } });

async function waitAndScan(page, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page, String(expectedText));
}

/** Presses a control, waits for `expectedText` of the next screen and scans that screen. */
async function pressAndScan(page, name, expectedText, role = 'button') {
  await page.getByRole(role, { name }).first().click();
  await waitAndScan(page, expectedText);
}

function pressBack(page) {
  return findControl(page, 'Back').click();
}

async function skipRemainingQuestions(page) {
  const skipButton = findControl(page, 'I don’t know');
  const resultButton = findControl(page, 'Start learning');
  do {
    await skipButton.click();
    await skipButton.or(resultButton).waitFor();
  } while (await resultButton.isHidden());
}

/** From Settings, uploads the device's progress to the account of `email` and signs out. */
async function syncAndSignOut(page, api, email) {
  await signIn(page, api, email);
  await page.getByText(/^Last synced/).waitFor();
  await findControl(page, 'Sign out').click();
  await findControl(page, 'Yes, sign out').click();
}

/** Replaces the steps of the first lesson, and opens it. */
async function openSteps(page, steps, media = {}) {
  await page.route(/course-motion-and-forces[^/]*\.pack/, async (route) => {
    const pack = await (await route.fetch()).json();
    pack.lessons[0].steps = steps;
    await route.fulfill({ json: { ...pack, media: { ...pack.media, ...media } } });
  });
  await openApp(page, `/lessons/${LESSONS[0].id}`, { progress: buildProgress({ xp: 40 }) });
}

test('onboarding and placement pass axe', async ({ page }) => {
  await page.goto('/');
  await findControl(page, 'Continue without account').waitFor();
  await expectAccessible(page, 'Welcome');
  await pressAndScan(page, 'Continue without account', 'What are you curious about?');
  await pressAndScan(page, 'Take a placement test', 'How much do you know?');
  await pressAndScan(page, 'Continue', 'Find your level');
  await pressAndScan(page, 'Start the test', 'Question 1');
  await findControl(page, 'I don’t know').click();
  await pressAndScan(page, 'Leave the test', 'Keep going');
  await findControl(page, 'Keep going').click();
  await skipRemainingQuestions(page);
  await expectAccessible(page, 'Placement result');
});

test('Home, search, the offline owl and Learn pass axe', async ({ page }) => {
  await openApp(page, '/', { progress: buildProgress({ doneLessonIds: [LESSONS[0].id] }) });
  await pressAndScan(page, 'Home', 'World of the day', 'tab');
  await pressAndScan(page, 'moment', 'Daily moment');
  await pressBack(page);
  await pressAndScan(page, 'Ask Tawny', 'Ask me anything');
  await pressAndScan(page, 'Why is the sky blue?', 'The owl needs a connection');
  await findControl(page, 'Close chat').click();
  await pressAndScan(page, 'Learn', 'All subjects', 'tab');
  await pressAndScan(page, 'Search lessons', 'Try a word');
  await pressAndScan(page, 'Why is the sky blue?', 'Physics ·');
  await pressBack(page);
  await pressAndScan(page, /^Physics/, 'Motion and forces');
  await pressAndScan(page, 'Motion and forces', 'Placement test');
  await pressAndScan(page, ', locked', 'Preview it now');
  await pressAndScan(page, 'Preview it now', 'Preview: your progress');
  await completeSteps(page, LESSONS[2].steps);
  await waitAndScan(page, 'Preview finished');
});

test('every task type, its feedback and the end of a lesson pass axe', async ({ page }) => {
  const allSteps = [...LESSONS, ...readLessons('first-civilisations')].flatMap(
    ({ steps }) => steps,
  );
  const steps = TASK_TYPES.map((type) => ({
    ...allSteps.find(({ task, mediaRef }) => task?.type === type && !mediaRef),
    id: type,
  }));
  await openSteps(page, steps);
  await pressAndScan(page, 'Hint', 'Tawny won’t give the answer away');
  await findControl(page, 'Close chat').click();
  for (const { task } of steps) {
    await findControl(page, 'Check').waitFor();
    await enterAnswer(page, task);
    await expectAccessible(page, `${task.type} task`);
    await pressAndScan(page, /^Check$/, /^Continue$/);
    await findControl(page, 'Continue').click();
  }
  await findControl(page, 'Wear it').waitFor();
  await expectAccessible(page, 'Lesson done');
});

test('media and the end of a failed lesson pass axe', async ({ page }) => {
  const allMedia = ['motion-and-forces', 'how-to-listen'].flatMap((courseId) =>
    Object.values(readBuiltPack(`course-${courseId}`).media),
  );
  const sample = {
    figure: allMedia.find(({ figure }) => figure?.sliders).figure,
    formula: allMedia.find(({ formula }) => formula).formula,
    audioClips: allMedia.find(({ audioClips }) => audioClips?.length).audioClips,
  };
  await openSteps(page, [buildTextStep({ mediaRef: 'sample' }), buildTaskStep(buildTapTask())], {
    sample,
  });
  await pressAndScan(page, sample.figure.alt, /^Continue$/);
  await findControl(page, 'Close figure').click();
  await expectAccessible(page, 'Figure, formula and audio');
  await findControl(page, 'Continue').click();
  await findControl(page, 'Saturn', 'radio').click();
  await pressAndScan(page, 'Check', 'Not quite.');
  await pressAndScan(page, 'Continue', 'Worth another look');
});

test('training passes axe', async ({ page }) => {
  await openApp(page, '/', { progress: buildProgress({ doneLessonIds: [LESSONS[0].id] }) });
  await pressAndScan(page, 'Training', 'Mixed practice');
  await pressAndScan(page, 'Start training', /^Check$/);
});

test('the hub passes axe', async ({ page }) => {
  await page.clock.setFixedTime(FIXED_TIME);
  await openApp(page, '/hub');
  const title = await page.getByRole('article').getByRole('heading').innerText();
  await pressAndScan(page, 'Save', title);
  await pressAndScan(page, 'Share', 'Share image');
  await pressBack(page);
  await pressAndScan(page, 'Request a topic', 'Sign in to request topics');
  await pressBack(page);
  await pressAndScan(page, 'Collection', 'Liked');
  await pressAndScan(page, title, 'Share');
});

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
