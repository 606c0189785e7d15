import { describe, expect, it } from 'vitest';

import { MAX_CACHE_SIZE, memoizeByText } from './memoizeByText';

function splitWords(text: string): string[] {
  return text.split(' ');
}

describe('memoizeByText', () => {
  it('returns the cached result for the same text', () => {
    const getWords = memoizeByText(splitWords);
    const firstResult = getWords('a b');

    expect(getWords('a b')).toBe(firstResult);
  });

  it('computes the result for another text', () => {
    const getWords = memoizeByText(splitWords);
    getWords('a b');

    expect(getWords('c d')).toEqual(['c', 'd']);
  });

  it('evicts a result after MAX_CACHE_SIZE other texts', () => {
    const getWords = memoizeByText(splitWords);
    const firstResult = getWords('a b');

    for (let index = 0; index < MAX_CACHE_SIZE; index += 1) {
      getWords(String(index));
    }

    expect(getWords('a b')).not.toBe(firstResult);
  });
});
