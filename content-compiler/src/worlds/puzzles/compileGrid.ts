import type { Puzzle, PuzzleGrid, PuzzleKind } from '@tawny/domain/puzzles';

import { SOLVERS } from './solvers';
import { SourceError } from '../../sources/SourceError';

const MIN_GRID_SIZE = 3;
/** Eight 44-point cells fit across a 360-point phone. A nonogram's clues take the width of one. */
const MAX_GRID_SIZES: Record<PuzzleKind, number> = { queens: 8, lights: 8, nonogram: 7 };
const REGION_SYMBOLS = 'abcdefgh';
const BINARY_SYMBOLS = '.x';

function parseGrid(kind: PuzzleKind, text: string): PuzzleGrid {
  const rows = text.trim().toLowerCase().split(/\s+/);
  const size = rows.length;
  const maxSize = MAX_GRID_SIZES[kind];
  if (size < MIN_GRID_SIZE || size > maxSize || rows.some((row) => row.length !== size)) {
    throw new SourceError(
      `expected a square of ${MIN_GRID_SIZE} to ${maxSize} rows, received row lengths ${rows.map((row) => row.length).join(', ')}`,
    );
  }
  const symbols = kind === 'queens' ? REGION_SYMBOLS.slice(0, size) : BINARY_SYMBOLS;
  const cells = [...rows.join('')].map((symbol) => {
    if (!symbols.includes(symbol)) {
      throw new SourceError(`expected one of the characters "${symbols}", received "${symbol}"`);
    }
    return symbols.indexOf(symbol);
  });
  return { size, cells };
}

/** A lights puzzle may have several solutions, of which the shortest is returned. */
function findSolution(kind: PuzzleKind, grid: PuzzleGrid): number[] | undefined {
  const solutions = SOLVERS[kind](grid);
  if (kind === 'lights') {
    return [...solutions].sort((left, right) => left.length - right.length)[0];
  }
  const [solution, alternative] = solutions;
  if (alternative) {
    throw new SourceError('expected a unique solution, found several');
  }
  return solution;
}

export function compileGrid(kind: PuzzleKind, text: string): Omit<Puzzle, 'id' | 'title'> {
  const grid = parseGrid(kind, text);
  const solution = findSolution(kind, grid);
  if (!solution) {
    throw new SourceError('the puzzle has no solution');
  }
  if (solution.length === 0) {
    throw new SourceError('the puzzle is solved before the first move');
  }
  return { kind, ...grid, solution };
}
