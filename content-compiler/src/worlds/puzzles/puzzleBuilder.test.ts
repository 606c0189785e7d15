import { isPuzzleSolved } from '@tawny/domain/puzzles';
import { describe, expect, it } from 'vitest';

import { compileGrid } from './compileGrid';
import { puzzleBuilder } from './puzzleBuilder';
import { SOLVERS } from './solvers';
import { buildPublishedScene } from '../../testing/runBuilder';

const { packs } = await buildPublishedScene(puzzleBuilder);
const puzzles = packs[0].sets.flatMap((set) => set.puzzles);

describe('the published puzzles', () => {
  it.each(Object.keys(SOLVERS))('include at least 10 of the kind %s', (kind) => {
    expect(puzzles.filter((puzzle) => puzzle.kind === kind).length).toBeGreaterThanOrEqual(10);
  });

  it.each(puzzles)('$id is solved by its stored solution', (puzzle) => {
    expect(isPuzzleSolved(puzzle.kind, puzzle, puzzle.solution)).toBe(true);
  });

  it.each(puzzles.filter(({ kind }) => kind !== 'lights'))(
    '$id has no other solution',
    (puzzle) => {
      expect([...SOLVERS[puzzle.kind](puzzle)]).toEqual([puzzle.solution]);
    },
  );
});

describe('compileGrid', () => {
  it.each([
    ['nonogram', 'x.. .x. ...', 'expected a unique solution'],
    ['queens', 'aaaa bbbb cccc dddd', 'expected a unique solution'],
    ['queens', 'aaa bbb ccc', 'no solution'],
    ['lights', '.xxx xxxx xxxx xxxx', 'no solution'],
    ['lights', 'xxx xxx xxx', 'solved before the first move'],
    ['lights', 'xxx xx xxx', 'row lengths 3, 2, 3'],
    ['nonogram', 'xxxxxxxx '.repeat(8), '3 to 7 rows'],
    ['nonogram', 'xxx x0x xxx', 'received "0"'],
  ])('rejects the %s grid "%s"', (kind, grid, expectedMessage) => {
    expect(() => compileGrid(kind, grid)).toThrow(expectedMessage);
  });

  it('finds the known minimum of 15 presses for a dark 5 × 5 board', () => {
    expect(compileGrid('lights', '..... '.repeat(5)).solution).toHaveLength(15);
  });

  it('ignores case and line ends', () => {
    expect(compileGrid('lights', 'X.X\r\n...\r\nX.X\r\n')).toEqual(
      compileGrid('lights', 'x.x ... x.x'),
    );
  });
});
