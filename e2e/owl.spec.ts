import { findControl } from './support/findControl';
import { connectApi, expect, openApp, test } from './support/fixtures';
import { readLessons } from '../dev/testing/builtContent';

const LESSON = readLessons('motion-and-forces').find(({ id }) => id === 'free-fall');

async function askAboutFreeFall(page) {
  await openApp(page, '/');
  await findControl(page, 'Ask Tawny').click();
  await page.getByLabel('Your question').fill('What did Galileo find out about free fall?');
  await findControl(page, 'Send').click();
}

test('the cloud owl answers a guest from a lesson and links to it', async ({
  page,
  context,
  api,
}) => {
  await connectApi(context, api);

  await askAboutFreeFall(page);

  await expect(page.getByText('fake development model')).toBeVisible();
  await expect(findControl(page, `Lesson: ${LESSON.title}`)).toBeVisible();
});

test('the offline owl finds the lesson in the bundled index', async ({ page }) => {
  await askAboutFreeFall(page);

  await expect(page.getByText('The owl needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: `${LESSON.title}, Physics` })).toBeVisible();
});
