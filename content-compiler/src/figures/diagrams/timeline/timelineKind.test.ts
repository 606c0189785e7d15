import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('timeline', () => {
  it.each([
    ['time', 0.25],
    ['even', 0.5],
  ])('positions events on the %s scale', async (scale, expectedRatio) => {
    const { listShapes } = await inspectDiagram({
      timeline: { scale, events: ['1000: A', '1100: B', '1400: C'] },
    });

    const [first, middle, last] = listShapes('blue').map(({ cy }) => Number(cy));
    expect((middle - first) / (last - first)).toBeCloseTo(expectedRatio);
  });

  it('separates the labels of nearly simultaneous events', async () => {
    const { getText } = await inspectDiagram({ timeline: ['3000 BCE: A', '1968: B', '1969: C'] });

    expect(getText('C').y - getText('B').y).toBeGreaterThan(16);
  });

  it('draws spans in proportion to their durations', async () => {
    const { listShapes } = await inspectDiagram({
      timeline: { spans: ['100 to 200: A @red', '200 to 500: B @red'] },
    });

    const [shortBar, longBar] = listShapes('red-mid');
    expect(longBar.width / shortBar.width).toBeCloseTo(3);
  });

  it.each([
    [{ events: ['1900: A', '1800: B'] }, 'chronological order'],
    [{ spans: ['1914-18: A', '1939-1945: B'] }, 'earlier to a later date'],
    [{ events: ['1900', '1950: B'] }, '"date: label"'],
  ])('rejects %j', async (timeline, message) => {
    await expect(inspectDiagram({ timeline })).rejects.toThrow(message);
  });
});
