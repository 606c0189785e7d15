import { describe, expect, it } from 'vitest';

import { getUnlockedItems } from './itemUnlocks';
import { getOwlAppearance, wearItem } from './owlProfile';

function getHat(itemId, level) {
  const profile = { owlSlots: { hat: { itemId, updatedAt: 1 } } };
  return getOwlAppearance(profile, level, getUnlockedItems(level)).hat;
}

describe('wearItem', () => {
  it('writes only the record of the item’s slot', () => {
    const profile = wearItem({ owlSlots: {} }, { id: 'hat-bow', slot: 'hat' }, new Date(5000));

    expect(profile.owlSlots).toEqual({ hat: { itemId: 'hat-bow', updatedAt: 5000 } });
  });
});

describe('getOwlAppearance', () => {
  it('shows an owned item', () => {
    expect(getHat('hat-party', 2)).toBe('hat-party');
  });

  it.each([
    ['locked', 'hat-party'],
    ['for supporters', 'hat-crown'],
    ['unknown', 'hat-unreleased'],
    ['of another slot', 'outfit-scarf'],
  ])('shows the default for an item that is %s', (_, itemId) => {
    expect(getHat(itemId, 1)).toBe('hat-none');
  });
});
