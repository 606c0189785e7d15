import { describe, expect, it } from 'vitest';

import { applyOwlItem, DEFAULT_OWL_APPEARANCE } from './owlAppearance';
import { OWL_SLOTS, STARTER_ITEMS } from './owlItems';

describe('DEFAULT_OWL_APPEARANCE', () => {
  it.each(OWL_SLOTS)('uses a starter item for %s', (slot) => {
    expect(STARTER_ITEMS.map((item) => item.id)).toContain(DEFAULT_OWL_APPEARANCE[slot]);
  });
});

describe('applyOwlItem', () => {
  it('replaces only the slot of the item', () => {
    const item = { id: 'hat-party', slot: 'hat', name: 'Party hat' } as const;

    const appearance = applyOwlItem(DEFAULT_OWL_APPEARANCE, item);

    expect(appearance).toEqual({ ...DEFAULT_OWL_APPEARANCE, hat: 'hat-party' });
  });
});
