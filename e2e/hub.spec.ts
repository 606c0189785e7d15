import { connectApi, expect, openApp, test } from './support/fixtures';
import { findControl } from './support/lessonDriver';
import { signIn } from './support/signIn';

function findPostTitle(page) {
  return page.getByRole('article').getByRole('heading');
}

test('the visible post survives a visit to the Collection and a rotation', async ({ page }) => {
  await openApp(page, '/hub');
  const firstTitle = await findPostTitle(page).innerText();
  await findControl(page, 'Next post').click();
  await expect(findPostTitle(page)).not.toHaveText(firstTitle);
  const title = await findPostTitle(page).innerText();

  await findControl(page, 'Collection').click();
  await findControl(page, 'Back').click();
  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(findPostTitle(page)).toHaveText(title);
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 0.99 });
});

test('a post that does not fit its page opens in full', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await openApp(page, '/hub');
  const title = await findPostTitle(page).innerText();

  await findControl(page, 'Show the whole post').click();

  await expect(page).toHaveURL(/\/posts\//);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('acceptance check 8: five topics give labelled posts and the sixth is refused', async ({
  page,
  context,
  api,
}) => {
  await connectApi(context, api);
  await openApp(page, '/hub');
  await findControl(page, 'Request a topic').click();
  await signIn(page, api, 'curious@example.com');

  for (const topic of ['volcanoes', 'glaciers', 'deserts', 'rivers', 'islands', 'caves']) {
    await findControl(page, 'Topic', 'textbox').fill(topic);
    await Promise.all([
      page.waitForResponse(/\/topics$/),
      findControl(page, 'Create posts').click(),
    ]);
  }

  await expect(page.getByText('You can ask again tomorrow.')).toBeVisible();
  await findControl(page, 'Read: volcanoes').click();
  await expect(findPostTitle(page)).toContainText('volcanoes');
  await expect(page.getByRole('article')).toContainText('AI-generated');
});
