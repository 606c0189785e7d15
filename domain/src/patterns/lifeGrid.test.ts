import { describe, expect, it } from 'vitest';

import { createLifeGrid, LIFE_GRID_SIZE, stepLifeGrid } from './lifeGrid';

const listLiveIndices = (grid) => [...grid].flatMap((age, index) => (age > 0 ? [index] : []));

describe('stepLifeGrid', () => {
  it.each([
    ['at the centre', 0],
    ['across the edges', LIFE_GRID_SIZE / 2],
  ])('rotates a blinker %s', (_, center) => {
    const coordinates = [center - 1, center, center + 1];
    const horizontal = createLifeGrid(coordinates.map((x) => ({ x, y: center })));
    const vertical = createLifeGrid(coordinates.map((y) => ({ x: center, y })));

    expect(listLiveIndices(stepLifeGrid(horizontal))).toEqual(listLiveIndices(vertical));
  });
});
