import { findControl } from './support/findControl';
import { connectApi, expect, FIXED_TIME, openApp, test } from './support/fixtures';
import { signIn } from './support/signIn';

function findPostTitle(page) {
  return page.getByRole('article').getByRole('heading');
}

async function openFeed(page) {
  await page.clock.setFixedTime(FIXED_TIME);
  await openApp(page, '/hub');
}

async function requestTopic(page, topic) {
  await findControl(page, 'Topic', 'textbox').fill(topic);
  await findControl(page, 'Create posts').click();
}

test('the visible post survives a visit to the Collection and a rotation', async ({ page }) => {
  await openFeed(page);
  const firstTitle = await findPostTitle(page).innerText();
  await findControl(page, 'Next post').click();
  await expect(findPostTitle(page)).not.toHaveText(firstTitle);
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 0.99 });
  const title = await findPostTitle(page).innerText();

  await findControl(page, 'Collection').click();
  await findControl(page, 'Back').click();
  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(findPostTitle(page)).toHaveText(title);
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 0.99 });
});

test('a post that does not fit its page opens in full', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await openFeed(page);
  const title = await findPostTitle(page).innerText();

  await findControl(page, 'Show the whole post').click();

  await expect(page).toHaveURL(/\/posts\//);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('acceptance check 8: five topics give labeled posts and the sixth is refused', async ({
  page,
  context,
  api,
}) => {
  await connectApi(context, api);
  await openApp(page, '/hub');
  await findControl(page, 'Request a topic').click();
  await signIn(page, api, 'curious@example.com');
  for (const topic of ['volcanoes', 'glaciers', 'deserts', 'rivers', 'islands']) {
    await requestTopic(page, topic);
    await findControl(page, `Read: ${topic}`).waitFor();
  }

  const [response] = await Promise.all([
    page.waitForResponse(/\/topics$/),
    requestTopic(page, 'caves'),
  ]);

  expect(response.status()).toBe(429);
  await expect(page.getByText('You can ask again tomorrow.')).toBeVisible();
  await findControl(page, 'Read: volcanoes').click();
  await expect(findPostTitle(page)).toContainText('volcanoes');
  await expect(page.getByRole('article')).toContainText('AI-generated');
});
