import { describe, expect, it } from 'vitest';

import { findCellIndex, getCellCenter } from './weatherGrid';

describe('findCellIndex', () => {
  it.each([
    ['London', [51.5, -0.1], [52.5, -2.5]],
    ['the north pole', [90, -180], [87.5, -177.5]],
    ['the south pole', [-90, 179], [-87.5, 177.5]],
    ['the antimeridian', [1, 180], [2.5, -177.5]],
  ])('finds the cell that contains %s', (_, [latitude, longitude], expectedCenter) => {
    const center = getCellCenter(findCellIndex({ latitude, longitude }));

    expect([center.latitude, center.longitude]).toEqual(expectedCenter);
  });
});
