import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../testing/inspectDiagram';

describe('cycle', () => {
  it('runs clockwise', async () => {
    const { getText } = await inspectDiagram({ cycle: ['Egg', 'Larva', 'Pupa', 'Adult'] });

    expect(getText('Larva').x).toBeGreaterThan(getText('Adult').x);
  });

  it.each([2, 3, 5, 8])('draws an arrowhead for each of %d steps', async (length) => {
    const { listShapes } = await inspectDiagram({
      cycle: Array.from({ length }, (_, index) => `Long step name ${index}`),
    });

    expect(listShapes('muted')).toHaveLength(length);
  });

  it('keeps a long arrow label outside the ring', async () => {
    const { getText } = await inspectDiagram({
      cycle: ['Water: evaporation', 'Vapour: condenses'],
    });

    expect(getText('evaporation').x).toBeGreaterThan(260);
  });

  it('rejects labels that cannot fit', async () => {
    await expect(inspectDiagram({ cycle: ['W'.repeat(20), 'B', 'C', 'D'] })).rejects.toThrow(
      'does not fit',
    );
  });
});
