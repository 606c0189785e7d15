import { buildHubPacks, buildPost } from '@tawny/domain/testing';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/apiTransport.fake';
import { createAccountApi, listRequests } from '../../testing/accountActions';
import { advanceTime } from '../../testing/advanceTime';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { layOutFeed } from '../../testing/hubActions';
import { recordAnnouncements } from '../../testing/recordAnnouncements';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const GENERATED_POST = buildPost({
  id: 'generated-1',
  title: 'Lava is rock',
  topics: ['requested'],
  aiGenerated: true,
});
const SECONDS_UNTIL_MIDNIGHT = 5 * 3600;
const SYNC_DELAY_MS = 60_000;

async function renderTopicForm(handleRequest = () => ({ posts: [GENERATED_POST] })) {
  const apiTransport = createAccountApi();
  apiTransport.handlers['POST /topics'] = handleRequest;
  const services = createSignedInServices({
    apiTransport,
    packs: buildHubPacks({ posts: [buildPost({ id: 'glacier' })] }),
  });
  await renderApp({ services, path: 'hub' });
  await pressControl('Request a topic');
  return services;
}

async function requestTopic(text = 'volcanoes') {
  await fireEventAsync.changeText(await screen.findByLabelText('Topic'), text);
  await pressControl('Create posts');
}

async function openGeneratedPost() {
  const services = await renderTopicForm();
  await requestTopic();
  await pressControl('Read: volcanoes');
  await layOutFeed();
  return services;
}

describe('TopicRequestScreen', () => {
  it('fills the field with an example topic', async () => {
    await renderTopicForm();

    await pressControl('Origami');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Origami');
  });

  it('offers a guest sign-in instead of the field', async () => {
    await renderApp({ path: 'hub' });

    await pressControl('Request a topic');

    expect(await screen.findByText('Sign in to request topics')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Topic')).toBeNull();
  });

  it('suggests an existing post while the learner types', async () => {
    await renderTopicForm();

    await fireEventAsync.changeText(await screen.findByLabelText('Topic'), 'Glaciers');

    expect(await screen.findByRole('button', { name: /Title of glacier/ })).toBeOnTheScreen();
  });

  it.each([
    [' ab ', 'Use at least 3 characters.'],
    ['a'.repeat(61), 'Use at most 60 characters.'],
  ])('does not send %j', async (text, expectedMessage) => {
    const { apiTransport } = await renderTopicForm();

    await requestTopic(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listRequests(apiTransport, 'POST /topics')).toEqual([]);
  });

  it('sends a pending topic only once, with the time zone', async () => {
    const { apiTransport } = await renderTopicForm(() => new Promise(() => {}));

    await requestTopic('volcanoes');
    await requestTopic(' Volcanoes');

    expect(screen.getByText('Writing your posts…')).toBeOnTheScreen();
    expect(listRequests(apiTransport, 'POST /topics')).toMatchObject([
      { body: { text: 'volcanoes', timeZone: expect.any(String) } },
    ]);
  });

  it('acceptance check 8: says when more are possible after the sixth request', async () => {
    await renderTopicForm(() =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': String(SECONDS_UNTIL_MIDNIGHT) }),
    );

    await requestTopic();

    expect(
      await screen.findByText('That’s all your topics for now. You can ask again tomorrow.'),
    ).toBeOnTheScreen();
  });

  it('announces to screen readers that the posts are ready', async () => {
    let resolveReply;
    await renderTopicForm(() => new Promise((resolve) => (resolveReply = resolve)));
    await requestTopic();

    const announcements = await recordAnnouncements(() =>
      act(async () => resolveReply({ posts: [GENERATED_POST] })),
    );

    expect(announcements).toEqual(['1 AI-generated post ready']);
  });

  it('declines an unsuitable topic without offering a retry', async () => {
    await renderTopicForm(() => createErrorResponse(422, 'unsuitable_topic'));

    await requestTopic();

    expect(await screen.findByText(/What else are you curious about/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Try again/ })).toBeNull();
  });

  it('can retry a request that closing the app interrupted', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockReturnValue({ posts: [GENERATED_POST] });
    const services = await renderTopicForm(handleRequest);
    await requestTopic();

    await restartApp({ services, path: 'hub' });
    await pressControl('Request a topic');
    await pressControl('Try again: volcanoes');

    expect(await screen.findByText('1 AI-generated post ready')).toBeOnTheScreen();
  });
});

describe('a generated post', () => {
  it('acceptance check 8: is labelled in the feed', async () => {
    await openGeneratedPost();

    expect(screen.getByRole('heading', { name: 'Lava is rock' })).toBeOnTheScreen();
    expect(screen.getByText('AI-generated')).toBeOnTheScreen();
  });

  it('is labelled in the shared image', async () => {
    await openGeneratedPost();

    await pressControl('Share');

    expect(
      within(await screen.findByTestId('share-card')).getByText('AI-generated'),
    ).toBeOnTheScreen();
  });

  it("is labelled in another device's Collection once it is saved", async () => {
    const { apiTransport } = await openGeneratedPost();
    await pressControl('Save');
    await advanceTime(SYNC_DELAY_MS);

    await restartApp({ services: createSignedInServices({ apiTransport }), path: 'collection' });

    expect(await screen.findByRole('button', { name: /Lava is rock/ })).toHaveTextContent(
      /AI-generated/,
    );
  });
});
