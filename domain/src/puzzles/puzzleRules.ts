import type { PuzzleGrid, PuzzleKind } from './puzzlePack';

export interface NonogramClues {
  rows: number[][];
  columns: number[][];
}

function getCellOffsets(
  size: number,
  first: number,
  second: number,
): [rowOffset: number, columnOffset: number] {
  return [
    Math.abs(Math.floor(first / size) - Math.floor(second / size)),
    Math.abs((first % size) - (second % size)),
  ];
}

/** Returns the queens that share a row, column or region with another, or that touch one. */
export function listConflicts({ size, cells }: PuzzleGrid, queenIndices: number[]): number[] {
  return queenIndices.filter((index) =>
    queenIndices.some((otherIndex) => {
      const offsets = getCellOffsets(size, index, otherIndex);
      const isConflict =
        offsets.includes(0) || Math.max(...offsets) === 1 || cells[index] === cells[otherIndex];
      return index !== otherIndex && isConflict;
    }),
  );
}

/** Returns whether each light is lit. A press toggles a light and its four orthogonal neighbours. */
export function getLightStates({ size, cells }: PuzzleGrid, pressedIndices: number[]): boolean[] {
  return cells.map((initialState, index) => {
    const toggleCount = pressedIndices.filter(
      (pressedIndex) => Math.hypot(...getCellOffsets(size, index, pressedIndex)) <= 1,
    ).length;
    return (initialState + toggleCount) % 2 === 1;
  });
}

/** Returns the lengths of the runs of ones in a line of zeros and ones. */
export function listRunLengths(line: number[]): number[] {
  return (line.join('').match(/1+/g) ?? []).map((run) => run.length);
}

export function getNonogramClues({ size, cells }: PuzzleGrid): NonogramClues {
  const lineIndices = Array.from({ length: size }, (_, index) => index);
  return {
    rows: lineIndices.map((row) => listRunLengths(cells.slice(row * size, (row + 1) * size))),
    columns: lineIndices.map((column) =>
      listRunLengths(cells.filter((_, index) => index % size === column)),
    ),
  };
}

export function getSelectionClues(
  { size, cells }: PuzzleGrid,
  selectedIndices: number[],
): NonogramClues {
  return getNonogramClues({
    size,
    cells: cells.map((_, index) => Number(selectedIndices.includes(index))),
  });
}

/** Applies the rules of `kind`, so that any valid solution is accepted. */
export function isPuzzleSolved(
  kind: PuzzleKind,
  grid: PuzzleGrid,
  selectedIndices: number[],
): boolean {
  switch (kind) {
    case 'queens':
      return (
        selectedIndices.length === grid.size && listConflicts(grid, selectedIndices).length === 0
      );
    case 'nonogram':
      return (
        JSON.stringify(getSelectionClues(grid, selectedIndices)) ===
        JSON.stringify(getNonogramClues(grid))
      );
    case 'lights':
      return getLightStates(grid, selectedIndices).every(Boolean);
  }
}
