import { describe, expect, it } from 'vitest';

import { getBoundingRegion, parseCoordinates, sampleGreatCircles } from './coordinates';

describe('parseCoordinates', () => {
  it.each(['12S 77W', '12° s, 77° w', '-12, -77', '−12 −77'])('reads %s', (source) => {
    expect(parseCoordinates(source)).toEqual([-77, -12]);
  });

  it.each(['139E 35N', '139, 35', 'Tokyo'])('rejects %s', (source) => {
    expect(() => parseCoordinates(source)).toThrow('latitude first');
  });
});

describe('getBoundingRegion', () => {
  it('crosses the antimeridian when that is shorter', () => {
    const { west, east } = getBoundingRegion([
      [170, 0],
      [-170, 0],
    ]);

    expect((west + east) / 2).toBe(180);
  });
});

describe('sampleGreatCircles', () => {
  it('passes nearer the pole than two waypoints of equal latitude', () => {
    const points = sampleGreatCircles([
      [-60, 45],
      [60, 45],
    ]);

    expect(Math.max(...points.map(([, latitude]) => latitude))).toBeCloseTo(63.4, 1);
  });
});
