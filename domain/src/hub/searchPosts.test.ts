import { describe, expect, it } from 'vitest';

import { searchPosts } from './searchPosts';
import { buildPost } from '../testing';

const POSTS = [
  buildPost({ id: 'ash', title: 'Ash feeds a café', body: 'Coffee grows on volcanoes.' }),
  buildPost({ id: 'lava', title: 'Why a volcano erupts', body: 'A body of magma rises.' }),
];

describe('searchPosts', () => {
  it.each([
    ['volcanoes', ['lava', 'ash']],
    [' VOLC ', ['lava', 'ash']],
    ['bodies', ['lava']],
    ['cafe', ['ash']],
    ['volcano coffee', ['ash']],
    ['why', ['lava']],
    ['rupts', []],
    ['.*x', []],
    ['', ['ash', 'lava']],
  ])('finds the posts for %j, title matches first', (query, expectedIds) => {
    expect(searchPosts(POSTS, query).map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['after punctuation', 'X-rays pass through skin.'],
    ['after an occurrence inside another word', 'Spray scatters rays.'],
  ])('finds a word %s', (_, body) => {
    expect(searchPosts([buildPost({ body })], 'ray')).toHaveLength(1);
  });

  it.each([
    ['3/4', 'A waltz is in 3/4 time.', 'Count 4 beats, then 3.'],
    ["it's", 'It’s cold.', 'Salt melts it.'],
    ['one way', 'A one-way valve.', 'The way to one shore.'],
  ])('matches %j as a phrase', (query, matchingBody, otherBody) => {
    const posts = [buildPost({ body: matchingBody }), buildPost({ body: otherBody })];

    expect(searchPosts(posts, query)).toEqual([posts[0]]);
  });
});
