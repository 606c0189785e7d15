import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('tree', () => {
  it('centres a parent over its children', async () => {
    const { getText } = await inspectDiagram({ tree: 'A\n  B\n  C' });

    expect(getText('A').x).toBeCloseTo((getText('B').x + getText('C').x) / 2, 0);
  });

  it('turns a wide tree on its side', async () => {
    const { getText } = await inspectDiagram({
      tree: 'Animals\n Mammals\n Amphibians\n Reptiles\n Crustaceans\n Arachnids',
    });

    expect(getText('Arachnids').x).toBe(getText('Mammals').x);
  });

  it('aligns the leaves of a cladogram', async () => {
    const { getText } = await inspectDiagram({ tree: '.\n Shark\n .\n  Frog\n  Human' });

    expect(getText('Shark').y).toBe(getText('Human').y);
  });

  it('leaves a gap for a missing child', async () => {
    const { getText } = await inspectDiagram({ tree: '8\n _\n 9' });

    expect(getText('9').x).toBeGreaterThan(getText('8').x);
  });

  it('rejects a second root', async () => {
    await expect(inspectDiagram({ tree: 'A\nB' })).rejects.toThrow('one root');
  });
});
