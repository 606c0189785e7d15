import { describe, expect, it } from 'vitest';

import { getLightStates, getNonogramClues, isPuzzleSolved, listConflicts } from './puzzleRules';

const QUEENS = { size: 4, cells: [2, 0, 1, 1, 2, 2, 1, 1, 2, 2, 1, 1, 2, 3, 3, 1] };

describe('listConflicts', () => {
  it.each([
    ['share a row', [0, 3]],
    ['share a column', [1, 13]],
    ['share a region', [0, 9]],
    ['touch at a corner', [1, 6]],
  ])('returns queens that %s', (_, queenIndices) => {
    expect(listConflicts(QUEENS, queenIndices)).toEqual(queenIndices);
  });

  it.each([
    ['on a diagonal without touching', [1, 11]],
    ['at opposite ends of adjacent rows', [7, 8]],
  ])('accepts queens %s', (_, queenIndices) => {
    expect(listConflicts(QUEENS, queenIndices)).toEqual([]);
  });
});

describe('getLightStates', () => {
  it('toggles the pressed light and its neighbours without wrapping', () => {
    const states = getLightStates({ size: 3, cells: Array(9).fill(0) }, [3]);

    expect(states.map(Number)).toEqual([1, 0, 0, 1, 1, 0, 1, 0, 0]);
  });
});

describe('getNonogramClues', () => {
  it('lists the run lengths of each row and column', () => {
    expect(getNonogramClues({ size: 3, cells: [1, 0, 1, 1, 1, 0, 0, 0, 0] })).toEqual({
      rows: [[1, 1], [2], []],
      columns: [[2], [1], [1]],
    });
  });
});

describe('isPuzzleSolved', () => {
  it('rejects too few queens', () => {
    expect(isPuzzleSolved('queens', QUEENS, [1, 7, 8])).toBe(false);
  });

  it('rejects a nonogram whose rows match but whose columns do not', () => {
    expect(isPuzzleSolved('nonogram', { size: 2, cells: [1, 0, 1, 0] }, [0, 3])).toBe(false);
  });
});
