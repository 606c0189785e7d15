import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../testing/inspectDiagram';

describe('table', () => {
  it('keeps an unspaced bar inside a cell', async () => {
    const { texts } = await inspectDiagram({ table: ['x | |x|', '-2|2'] });

    expect(texts).toEqual(['x', '|x|', '-2', '2']);
  });

  it('highlights a cell that has a hue', async () => {
    const { listShapes } = await inspectDiagram({ table: ['A | B', '1 | 2 @red'] });

    expect(listShapes('red-soft')).toHaveLength(1);
  });

  it('names the row whose cell count differs', async () => {
    await expect(inspectDiagram({ table: ['A | B', '1 | 2 | 3'] })).rejects.toThrow(
      '2 cells in table row 2',
    );
  });

  it('rejects columns whose words cannot fit', async () => {
    await expect(inspectDiagram({ table: [Array(5).fill('Photosynthesis')] })).rejects.toThrow(
      'needs a width',
    );
  });
});
