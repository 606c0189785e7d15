import { describe, expect, it } from 'vitest';

import { CAUGHT_UP_ITEM, chooseTeaserPost, createFeed, updateFeed } from './feed';
import { buildPost } from '../testing';

const CAUGHT_UP = CAUGHT_UP_ITEM.id;
const OPTIONS = { topics: [], seenPostIds: [] };

function buildPosts(ids, fields = {}) {
  return ids.map((id) => buildPost({ id, ...fields }));
}

function buildSeries() {
  return [1, 2, 3].map((partNumber) =>
    buildPost({
      id: `part-${partNumber}`,
      seriesId: 'series',
      series: { title: 'Series', partNumber, partCount: 3 },
      publishedAt: `2027-03-0${partNumber + 1}`,
    }),
  );
}

function listIds(items) {
  return items.map(({ id }) => id);
}

describe('createFeed', () => {
  it('puts the caught-up card between the unseen and the seen posts', () => {
    const feed = createFeed(buildPosts(['seen', 'unseen']), { ...OPTIONS, seenPostIds: ['seen'] });

    expect(listIds(feed)).toEqual(['unseen', CAUGHT_UP, 'seen']);
  });

  it('starts with the newest post', () => {
    const posts = [buildPost({ id: 'old' }), buildPost({ id: 'new', publishedAt: '2027-03-09' })];

    expect(listIds(createFeed(posts, OPTIONS))).toEqual(['new', 'old', CAUGHT_UP]);
  });

  it('alternates between topics', () => {
    const posts = [
      ...buildPosts(['physics-1', 'physics-2']),
      ...buildPosts(['art-1', 'art-2'], { topics: ['art'] }),
    ];

    expect(listIds(createFeed(posts, OPTIONS))).toEqual([
      'physics-1',
      'art-1',
      'physics-2',
      'art-2',
      CAUGHT_UP,
    ]);
  });

  it('keeps the parts of a series adjacent and in order', () => {
    const posts = [buildPost({ id: 'fact', publishedAt: '2027-03-03' }), ...buildSeries()];

    expect(listIds(createFeed(posts, OPTIONS))).toEqual([
      'part-1',
      'part-2',
      'part-3',
      'fact',
      CAUGHT_UP,
    ]);
  });

  it('includes a post once when any of its topics is selected', () => {
    const posts = [
      buildPost({ id: 'physics' }),
      buildPost({ id: 'both', topics: ['physics', 'art', 'music'] }),
    ];

    const feed = createFeed(posts, { ...OPTIONS, topics: ['art', 'music'] });

    expect(listIds(feed)).toEqual(['both', CAUGHT_UP]);
  });

  it('opens with the series of firstPostIds even when its topic is not selected', () => {
    const posts = [buildPost({ id: 'art', topics: ['art'] }), ...buildSeries()];

    const feed = createFeed(posts, { ...OPTIONS, topics: ['art'], firstPostIds: ['part-1'] });

    expect(listIds(feed)).toEqual(['part-1', 'part-2', 'part-3', 'art', CAUGHT_UP]);
  });
});

describe('updateFeed', () => {
  const posts = buildPosts(['first', 'second', 'seen']);
  const options = { ...OPTIONS, seenPostIds: ['seen'] };
  const newPost = buildPost({ id: 'new', publishedAt: '2027-03-11' });

  it.each([
    ['after a visible unseen post', 0, ['first', 'new', 'second', CAUGHT_UP, 'seen']],
    ['before a visible caught-up card', 2, ['first', 'second', 'new', CAUGHT_UP, 'seen']],
    ['after a visible older post', 3, ['first', 'second', CAUGHT_UP, 'seen', 'new']],
  ])('inserts a new post %s, and repeats nothing', (_name, visibleIndex, expectedIds) => {
    const feed = updateFeed(createFeed(posts, options), visibleIndex, [...posts, newPost], options);

    expect(listIds(feed)).toEqual(expectedIds);
  });
});

describe('chooseTeaserPost', () => {
  const posts = [buildPost({ id: 'art', topics: ['art'] }), ...buildSeries()];

  it.each([
    ['the first part of the newest series', {}, 'part-1'],
    ['an unseen post before a newer one', { seenPostIds: ['part-1'] }, 'art'],
    ['a post in the selected topics', { topics: ['art'] }, 'art'],
    ['the newest post when all are seen', { seenPostIds: ['art', 'part-1'] }, 'part-1'],
  ])('chooses %s', (_name, options, expectedId) => {
    expect(chooseTeaserPost(posts, { ...OPTIONS, ...options }).id).toBe(expectedId);
  });
});
