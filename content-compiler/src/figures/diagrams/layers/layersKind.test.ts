import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('layers', () => {
  it.each(['stack', 'pyramid', 'concentric'])('labels a %s from the top down', async (shape) => {
    const { getText } = await inspectDiagram({
      layers: { shape, items: ['Self-actualisation', 'Esteem', 'Safety'] },
    });

    expect(getText('Self-actualisation').y).toBeLessThan(getText('Safety').y);
  });

  it('rejects an arrow on a pyramid', async () => {
    await expect(
      inspectDiagram({ layers: { shape: 'pyramid', arrow: 'up', items: ['A', 'B'] } }),
    ).rejects.toThrow('only with');
  });
});
