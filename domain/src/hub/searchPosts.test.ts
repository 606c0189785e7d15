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
});
