import { buildProgress, buildTapTask, buildTaskStep, buildTextStep } from '@tawny/domain/testing';

import { expectAccessible, pressAndScan, SCAN_OPTIONS, waitAndScan } from './support/accessibility';
import { findControl, pressBack } from './support/findControl';
import { FIXED_TIME, openApp, test } from './support/fixtures';
import { completeSteps, enterAnswer } from './support/lessonDriver';
import { readBuiltPack, readLessons } from '../dev/testing/builtContent';

const LESSONS = readLessons('motion-and-forces');
const TASK_TYPES = ['tap', 'sort', 'match', 'estimate', 'timeline', 'gap'];

test.use(SCAN_OPTIONS);

async function skipRemainingQuestions(page) {
  const skipButton = findControl(page, 'I don’t know');
  const resultButton = findControl(page, 'Start learning');
  do {
    await skipButton.click();
    await skipButton.or(resultButton).waitFor();
  } while (await resultButton.isHidden());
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
  await pressAndScan(page, 'Ask Tawny', 'Skip this question?');
  await findControl(page, 'Skip it and chat').click();
  await pressAndScan(page, 'Close chat', 'This one counts as “I don’t know”.');
  await findControl(page, 'Next').click();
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
