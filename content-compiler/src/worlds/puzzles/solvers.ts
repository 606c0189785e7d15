import {
  getLightStates,
  getNonogramClues,
  isPuzzleSolved,
  listConflicts,
  listRunLengths,
  type PuzzleGrid,
  type PuzzleKind,
} from '@tawny/domain/puzzles';

/** Yields every solution as the indices of its selected cells. */
type Solver = (grid: PuzzleGrid) => Generator<number[]>;

function listBinaryLines(length: number): number[][] {
  return Array.from({ length: 2 ** length }, (_line, bits) =>
    Array.from({ length }, (_cell, index) => (bits >> index) & 1),
  );
}

function listSetIndices(cells: number[]): number[] {
  return cells.flatMap((value, index) => (value === 1 ? [index] : []));
}

function* solveQueens(grid: PuzzleGrid, queenIndices: number[] = []): Generator<number[]> {
  if (queenIndices.length === grid.size) {
    yield queenIndices;
    return;
  }
  for (let column = 0; column < grid.size; column++) {
    const candidate = [...queenIndices, queenIndices.length * grid.size + column];
    if (listConflicts(grid, candidate).length === 0) {
      yield* solveQueens(grid, candidate);
    }
  }
}

/** Backtracks over rows, and keeps for each column the lines that agree with the rows so far. */
function solveNonogram(grid: PuzzleGrid): Generator<number[]> {
  const clues = getNonogramClues(grid);
  const lines = listBinaryLines(grid.size);
  const listCandidates = (clue: number[]): number[][] =>
    lines.filter((line) => listRunLengths(line).join() === clue.join());
  const rowCandidates = clues.rows.map(listCandidates);

  function* extendRows(rows: number[][], columnCandidates: number[][][]): Generator<number[]> {
    const candidates = rowCandidates[rows.length];
    if (!candidates) {
      yield listSetIndices(rows.flat());
      return;
    }
    for (const row of candidates) {
      const remaining = columnCandidates.map((columns, index) =>
        columns.filter((column) => column[rows.length] === row[index]),
      );
      if (remaining.every((columns) => columns.length > 0)) {
        yield* extendRows([...rows, row], remaining);
      }
    }
  }

  return extendRows([], clues.columns.map(listCandidates));
}

/** The presses in the top row decide the rest: an unlit cell can then be lit only from below. */
function* solveLights(grid: PuzzleGrid): Generator<number[]> {
  for (const topRow of listBinaryLines(grid.size)) {
    const pressedIndices = listSetIndices(topRow);
    for (let index = grid.size; index < grid.cells.length; index++) {
      if (!getLightStates(grid, pressedIndices)[index - grid.size]) {
        pressedIndices.push(index);
      }
    }
    if (isPuzzleSolved('lights', grid, pressedIndices)) {
      yield pressedIndices;
    }
  }
}

export const SOLVERS: Record<PuzzleKind, Solver> = {
  queens: solveQueens,
  nonogram: solveNonogram,
  lights: solveLights,
};
