import { describe, expect, it } from 'vitest';

import { getLevel } from '../progress';
import { getItemForLevel, getNextItem, getUnlockedItems, getUnlockLevel } from './itemUnlocks';
import { LEVEL_ITEMS, STARTER_ITEMS, SUPPORTER_ITEMS } from './owlItems';

const LEVELS_2_TO_30 = Array.from({ length: 29 }, (_value, index) => index + 2);

describe('getUnlockedItems', () => {
  it('returns only the starter items at level 1', () => {
    expect(getUnlockedItems(1)).toEqual(STARTER_ITEMS);
  });

  it.each(LEVELS_2_TO_30)('adds exactly the item of level %i', (level) => {
    const previousItems = getUnlockedItems(level - 1);

    expect(getUnlockedItems(level)).toStrictEqual([...previousItems, getItemForLevel(level)]);
  });

  it('unlocks one new item on reaching 200 XP', () => {
    const previousItems = getUnlockedItems(getLevel(199));

    expect(getUnlockedItems(getLevel(200))).toHaveLength(previousItems.length + 1);
  });

  it('unlocks no supporter item by level', () => {
    expect(getUnlockedItems(1000)).toEqual([...STARTER_ITEMS, ...LEVEL_ITEMS]);
  });

  it('adds the supporter items for a supporter', () => {
    const items = getUnlockedItems(1, { isSupporter: true });

    expect(items).toEqual([...STARTER_ITEMS, ...SUPPORTER_ITEMS]);
  });
});

describe('getItemForLevel', () => {
  it.each([1, 1000])('returns undefined for level %i', (level) => {
    expect(getItemForLevel(level)).toBeUndefined();
  });
});

describe('getNextItem', () => {
  it('returns the item of the following level', () => {
    expect(getNextItem(5)?.id).toBe('hat-beanie');
  });

  it('returns undefined once every level item is unlocked', () => {
    expect(getNextItem(LEVEL_ITEMS.length + 1)).toBeUndefined();
  });
});

describe('getUnlockLevel', () => {
  it('returns level 2 for the first level item', () => {
    expect(getUnlockLevel(LEVEL_ITEMS[0])).toBe(2);
  });

  it.each([STARTER_ITEMS[0], SUPPORTER_ITEMS[0]])('returns undefined for $id', (item) => {
    expect(getUnlockLevel(item)).toBeUndefined();
  });
});
