import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('flow', () => {
  it('runs a short chain from left to right', async () => {
    const { getText } = await inspectDiagram({ flow: 'Grass -> Rabbit -> Fox' });

    expect(getText('Fox').x).toBeGreaterThan(getText('Grass').x);
  });

  it('runs a long chain downwards', async () => {
    const { getText } = await inspectDiagram({
      flow: 'Weathering -> Transport -> Deposition -> Compaction',
    });

    expect(getText('Compaction').y).toBeGreaterThan(getText('Weathering').y);
  });

  it('keeps branches in source order', async () => {
    const { getText } = await inspectDiagram({
      flow: { direction: 'down', edges: ['A -> B', 'A -> C'] },
    });

    expect(getText('B').x).toBeLessThan(getText('C').x);
  });

  it('merges nodes with the same title', async () => {
    const { texts } = await inspectDiagram({ flow: ['A -> B @red', 'B ..> A'] });

    expect(texts).toEqual(['A', 'B']);
  });

  it('replaces ids with their labels', async () => {
    const { texts } = await inspectDiagram({
      flow: { edges: 'a -> b', nodes: { a: 'Cell', b: 'Cell' } },
    });

    expect(texts).toEqual(['Cell', 'Cell']);
  });

  it.each([
    ['A ->', 'an edge such as'],
    ['A → B', 'an edge such as'],
    ['A -> A', 'two different nodes'],
    [`A -> ${'B'.repeat(60)}`, 'needs a width'],
  ])('rejects %s', async (flow, message) => {
    await expect(inspectDiagram({ flow })).rejects.toThrow(message);
  });
});
