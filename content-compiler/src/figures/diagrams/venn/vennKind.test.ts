import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('venn', () => {
  it('puts a shared item between the items of each set', async () => {
    const { getText } = await inspectDiagram({
      venn: { sets: ['Bats', 'Birds'], a: 'Fur', ab: 'Flight', b: 'Eggs' },
    });

    expect(getText('Flight').x).toBeGreaterThan(getText('Fur').x);
    expect(getText('Flight').x).toBeLessThan(getText('Eggs').x);
  });

  it('names the region whose items do not fit', async () => {
    await expect(
      inspectDiagram({ venn: { sets: ['A', 'B'], ab: 'Electroencephalography' } }),
    ).rejects.toThrow('region "ab"');
  });

  it('rejects a region of an undeclared set', async () => {
    await expect(inspectDiagram({ venn: { sets: ['A', 'B'], ac: 'Item' } })).rejects.toThrow(
      'expected 3 sets',
    );
  });
});
