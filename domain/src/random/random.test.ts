import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../testing';
import { createRandom, pickItem, shuffleItems } from './random';

describe('shuffleItems', () => {
  it('returns a permutation of the items', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), fc.integer(), (items, seed) => {
        expect(shuffleItems(items, createRandom(seed)).sort()).toEqual([...items].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns the same order for the same seed', () => {
    const items = [...'abcdefgh'];

    expect(shuffleItems(items, createRandom(7))).toEqual(shuffleItems(items, createRandom(7)));
  });

  it.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])(
    'returns %s for about a sixth of consecutive seeds',
    (expected) => {
      const orders = Array.from({ length: 3000 }, (_, seed) =>
        shuffleItems([...'abc'], createRandom(seed)).join(''),
      );

      const share = orders.filter((order) => order === expected).length / orders.length;

      expect(Math.abs(share - 1 / 6)).toBeLessThan(0.025);
    },
  );
});

describe('pickItem', () => {
  it('can pick every item', () => {
    const random = createRandom(1);

    const pickedItems = Array.from({ length: 50 }, () => pickItem([...'abc'], random));

    expect(new Set(pickedItems)).toEqual(new Set('abc'));
  });

  it('rejects an empty list', () => {
    expect(() => pickItem([], createRandom(1))).toThrow('items has length 0');
  });
});
