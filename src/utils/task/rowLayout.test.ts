import { findNearestIndex, listRowTops, moveOption } from './rowLayout';

describe('moveOption', () => {
  it.each([
    ['A', 2, ['B', 'C', 'A']],
    ['C', 0, ['C', 'A', 'B']],
    ['B', 1, ['A', 'B', 'C']],
  ])('moves %s to index %i', (option, targetIndex, expected) => {
    expect(moveOption(['A', 'B', 'C'], option, targetIndex)).toEqual(expected);
  });
});

describe('listRowTops', () => {
  it('accumulates unequal row heights and the gap', () => {
    expect(listRowTops([60, 100], 8)).toEqual([0, 68, 176]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [33, 0],
    [35, 1],
    [500, 2],
  ])('maps top %i to index %i', (top, expected) => {
    expect(findNearestIndex([0, 68, 176], top)).toBe(expected);
  });
});
