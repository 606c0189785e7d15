import {
  buildCataloguePack,
  buildCourse,
  buildHubPacks,
  buildPost,
  buildSubject,
} from '@tawny/domain/testing';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { trackAppState } from '../../testing/appState';
import { createTestServices } from '../../testing/createTestServices';
import { getVisibleHeading, layOutFeed, scrollFeedTo } from '../../testing/hubActions';
import {
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  TABLET_PORTRAIT,
} from '../../testing/renderApp';

const CATALOGUE = buildCataloguePack({
  subjects: [buildSubject(), buildSubject({ id: 'art', name: 'Art', order: 2 })],
  courses: [buildCourse(), buildCourse({ id: 'colour', subjectId: 'art', lessonIds: ['hue'] })],
});
const QUIZ = buildPost({
  kind: 'quiz',
  body: 'Two serve the gills.',
  quiz: { options: ['One', 'Three'], answer: 'Three' },
});

function buildPosts(count) {
  return Array.from({ length: count }, (_value, index) => buildPost({ id: `post-${index}` }));
}

async function renderHub(posts, options = {}) {
  const services = createTestServices({
    packs: { catalogue: CATALOGUE, ...buildHubPacks({ posts }) },
    ...options,
  });
  await renderApp({ services, path: 'hub' });
  await layOutFeed();
  return services;
}

describe('the feed', () => {
  it('shows the position of a series part', async () => {
    await renderHub([buildPost({ series: { title: 'Bodies', partNumber: 2, partCount: 3 } })]);

    expect(screen.getByText('Physics · Bodies, 2 of 3')).toBeOnTheScreen();
  });

  it('starts with an unseen post after a restart', async () => {
    const services = await renderHub(buildPosts(3));
    await scrollFeedTo(1);

    await restartApp({ services, path: 'hub' });
    await layOutFeed();

    expect(getVisibleHeading()).toHaveTextContent('Title of post-2');
  });

  it('remembers the selected topics', async () => {
    const artPosts = ['art-1', 'art-2'].map((id) => buildPost({ id, topics: ['art'] }));
    const services = await renderHub([...buildPosts(3), ...artPosts]);
    await pressControl('Art', 'checkbox');

    await restartApp({ services, path: 'hub' });
    await layOutFeed();

    expect(screen.getByRole('checkbox', { name: 'Art' })).toBeChecked();
    expect(getVisibleHeading()).toHaveTextContent('Title of art-2');
  });

  it('stays on the last page when a rotation reveals the page before it', async () => {
    await renderHub(buildPosts(1));
    await scrollFeedTo(1);

    await scrollFeedTo(0, { visiblePageCount: 2 });

    expect(getVisibleHeading()).toHaveTextContent('You’re all caught up');
  });

  it('suggests a lesson after the last unseen post', async () => {
    await renderHub(buildPosts(1));

    await scrollFeedTo(1);

    expect(getVisibleHeading()).toHaveTextContent('You’re all caught up');
    expect(screen.getByText(/try “Lesson 1”/)).toBeOnTheScreen();
  });

  it('keeps the visible post when a new one is published, and shows the new one next', async () => {
    const enterForeground = trackAppState();
    const { clock } = await renderHub([
      ...buildPosts(5),
      buildPost({ id: 'new', publishedAt: '2027-03-11' }),
    ]);
    await scrollFeedTo(2);

    clock.setNow(new Date(2027, 2, 11, 8));
    await enterForeground();
    await scrollFeedTo(2);

    expect(getVisibleHeading()).toHaveTextContent('Title of post-2');
    await scrollFeedTo(3);
    expect(getVisibleHeading()).toHaveTextContent('Title of new');
  });

  it('still shows index 25 after a like and a visit to the Collection', async () => {
    await renderHub(buildPosts(40));
    await scrollFeedTo(25);

    await pressControl('Like');
    await pressControl('Collection');
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Title of post-25' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Liked' })).toBeOnTheScreen();
  });
});

describe('a quiz', () => {
  it('hides its explanation until it is answered', async () => {
    await renderHub([QUIZ]);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText(/Two serve the gills/)).toBeNull();
  });

  it.each([
    ['Three', 'That’s right. Two serve the gills.', 1],
    ['One', 'Not quite. Two serve the gills.', 0],
  ])('gives feedback on the answer %s', async (option, expectedText, expectedHapticCount) => {
    const { haptics } = await renderHub([QUIZ]);

    await pressControl(option, 'radio');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(haptics.successCount).toBe(expectedHapticCount);
  });

  it('counts for the streak even when the answer is incorrect', async () => {
    await renderHub([QUIZ]);

    await pressControl('One', 'radio');
    await pressControl('Home', 'tab');

    expect(await screen.findByText('1 day')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('sends the card to the share sheet', async () => {
    const { sharing } = await renderHub(buildPosts(1));

    await pressControl('Share');
    await pressControl('Share image');

    expect(sharing.sharedViews.map(({ props }) => props.testID)).toEqual(['share-card']);
  });

  it('shares a quiz without its explanation', async () => {
    await renderHub([QUIZ]);
    await pressControl('Three', 'radio');

    await pressControl('Share');

    const card = within(await screen.findByTestId('share-card'));
    expect(card.getByText(/One/)).toBeOnTheScreen();
    expect(card.queryByText(/Two serve the gills/)).toBeNull();
  });

  it('says when the share sheet fails', async () => {
    await renderHub(buildPosts(1), {
      sharing: { shareView: () => Promise.reject(new Error('fake')) },
    });

    await pressControl('Share');
    await pressControl('Share image');

    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('the Collection', () => {
  it('acceptance check 7: lists a saved post, also after a restart', async () => {
    const services = await renderHub(buildPosts(2));

    await pressControl('Save');
    await pressControl('Collection');

    expect(await screen.findByRole('button', { name: /Title of post-0/ })).toBeOnTheScreen();
    await restartApp({ services, path: 'collection' });
    expect(await screen.findByRole('button', { name: /Title of post-0/ })).toBeOnTheScreen();
  });

  it('is empty again when its only post is unsaved', async () => {
    await renderHub(buildPosts(1));
    await pressControl('Save');

    await pressControl('Saved');
    await pressControl('Collection');

    expect(await screen.findByText('Save posts to find them here')).toBeOnTheScreen();
  });

  it('leads from its empty state to the Hub after a deep link', async () => {
    await renderApp({
      services: createTestServices({ packs: buildHubPacks({ posts: buildPosts(1) }) }),
      path: 'collection',
    });

    await pressControl('Browse the Hub');

    expect(await screen.findByRole('tab', { name: 'Hub' })).toBeSelected();
  });

  it('leads from its empty state to onboarding while that is unfinished', async () => {
    await renderApp({
      services: createTestServices({ stores: { settings: { isOnboarded: false } } }),
      path: 'collection',
    });

    await pressControl('Browse the Hub');

    expect(
      await screen.findByRole('button', { name: 'Continue without account' }),
    ).toBeOnTheScreen();
  });

  describe('with a saved and a liked post', () => {
    beforeEach(async () => {
      const postInteraction = {
        volcano: { saved: true, liked: false, updatedAt: 1 },
        whale: { saved: false, liked: true, updatedAt: 2 },
      };
      const packs = buildHubPacks({ posts: ['volcano', 'whale'].map((id) => buildPost({ id })) });
      await renderApp({
        services: createTestServices({ packs, stores: { collection: { postInteraction } } }),
        path: 'collection',
      });
      await screen.findByText('Title of volcano');
    });

    it('opens a post from its tile on a tablet', async () => {
      await resizeWindow(TABLET_PORTRAIT);

      await pressControl(/Title of whale/);

      expect(await screen.findByRole('heading', { name: 'Title of whale' })).toBeOnTheScreen();
    });

    it('filters to the liked post', async () => {
      await pressControl('Liked', 'radio');

      expect(screen.getByText(/^Title of/)).toHaveTextContent('Title of whale');
    });

    it('filters by the search text', async () => {
      await fireEventAsync.changeText(screen.getByLabelText('Search your collection'), 'Volcanoes');

      expect(await screen.findByText(/^Title of/)).toHaveTextContent('Title of volcano');
    });
  });
});
