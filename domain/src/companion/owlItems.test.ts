import { describe, expect, it } from 'vitest';

import { LEVEL_ITEMS, OWL_ITEMS, OWL_SLOTS, STARTER_ITEMS } from './owlItems';

const RELEASED_UNLOCK_ORDER = `
  hat-party outfit-bow-tie plumage-forest glasses-sun hat-beanie eyes-emerald outfit-jumper
  plumage-rose hat-explorer glasses-goggles outfit-lab-coat eyes-violet plumage-barn hat-beret
  glasses-cat-eye outfit-dungarees hat-flowers eyes-hearts hat-graduate plumage-twilight
  glasses-cinema outfit-spacesuit plumage-kingfisher hat-top glasses-monocle eyes-stars
  plumage-midnight hat-wizard outfit-medal`
  .trim()
  .split(/\s+/);

describe('owl items', () => {
  it.each(['id', 'name'] as const)('gives every item a unique %s', (field) => {
    const values = new Set(OWL_ITEMS.map((item) => item[field]));

    expect(values.size).toBe(OWL_ITEMS.length);
  });

  it.each(OWL_SLOTS)('offers a choice of %s from the start', (slot) => {
    expect(STARTER_ITEMS.filter((item) => item.slot === slot).length).toBeGreaterThan(1);
  });

  it('keeps the released unlock order as a prefix', () => {
    const itemIds = LEVEL_ITEMS.map((item) => item.id);

    expect(itemIds.slice(0, RELEASED_UNLOCK_ORDER.length)).toEqual(RELEASED_UNLOCK_ORDER);
  });
});
