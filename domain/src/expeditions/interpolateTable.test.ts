import { describe, expect, it } from 'vitest';

import { interpolateTable } from './interpolateTable';

const ROWS = [
  [0, 20],
  [100, 10],
  [300, 4],
];

describe('interpolateTable', () => {
  it.each([
    [50, 15],
    [100, 10],
    [200, 7],
  ])('interpolates input %d to %d', (input, expected) => {
    expect(interpolateTable(ROWS, input)).toBe(expected);
  });

  it.each([
    [-1, 20],
    [301, 4],
  ])('clamps input %d to the nearest row', (input, expected) => {
    expect(interpolateTable(ROWS, input)).toBe(expected);
  });

  it('rejects an empty table', () => {
    expect(() => interpolateTable([], 0)).toThrow(RangeError);
  });
});
