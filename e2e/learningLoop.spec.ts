import { findControl } from './support/findControl';
import { expect, openApp, test, waitForStoredText } from './support/fixtures';
import { completeSteps } from './support/lessonDriver';
import { readLessons } from '../dev/testing/builtContent';

const [FIRST_LESSON, SECOND_LESSON] = readLessons('motion-and-forces');

async function completeFirstLessonFromOnboarding(page) {
  await page.goto('/');
  await findControl(page, 'Continue without account').click();
  await findControl(page, 'Physics', 'checkbox').click();
  await findControl(page, 'Start learning').click();
  await page.getByRole('button', { name: FIRST_LESSON.title }).click();
  await completeSteps(page, FIRST_LESSON.steps);
  await findControl(page, 'Back to the trail').click();
}

test('an offline guest unlocks the second lesson by passing the first', async ({ page }) => {
  await completeFirstLessonFromOnboarding(page);

  await expect(findControl(page, `${SECOND_LESSON.title}, available`)).toBeVisible();
});

test('a passed lesson and its feathers survive a reload', async ({ page }) => {
  await completeFirstLessonFromOnboarding(page);
  await waitForStoredText(page, 'progress', FIRST_LESSON.id);

  await page.goto('/');

  await expect(findControl(page, '10 feathers')).toBeVisible();
  await expect(page.getByRole('button', { name: SECOND_LESSON.title })).toBeVisible();
});

test('an unfinished lesson resumes at the same step after a reload', async ({ page }) => {
  await openApp(page, `/lessons/${FIRST_LESSON.id}`);
  await completeSteps(page, FIRST_LESSON.steps.slice(0, 4));
  await waitForStoredText(page, 'lessonSessions', `"${FIRST_LESSON.steps[3].id}"`);

  await page.reload();

  await expect(
    page.getByRole('progressbar', { name: `Step 5 of ${FIRST_LESSON.steps.length}` }),
  ).toBeVisible();
});
