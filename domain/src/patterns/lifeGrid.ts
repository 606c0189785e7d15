import type { Point } from '../figures';

/** The side of the grid, whose opposite edges are joined. */
export const LIFE_GRID_SIZE = 96;
/** In generations. Ages saturate at this value, and a dead cell's trail lasts as long. */
export const MAX_CELL_AGE = 12;

/** Row by row. A live cell holds its age from 1; a dead cell holds 0, or less while its trail fades. */
export type LifeGrid = Int8Array;

function wrapCoordinate(coordinate: number): number {
  return (coordinate + LIFE_GRID_SIZE) % LIFE_GRID_SIZE;
}

/** Returns a copy of `grid`. `cells` are relative to its centre. */
export function setCells(grid: LifeGrid, cells: Point[], isAlive: boolean): LifeGrid {
  const nextGrid = grid.slice();
  const center = LIFE_GRID_SIZE / 2;
  for (const { x, y } of cells) {
    nextGrid[wrapCoordinate(center + y) * LIFE_GRID_SIZE + wrapCoordinate(center + x)] =
      Number(isAlive);
  }
  return nextGrid;
}

export function createLifeGrid(liveCells: Point[]): LifeGrid {
  return setCells(new Int8Array(LIFE_GRID_SIZE ** 2), liveCells, true);
}

export function countLiveCells(grid: LifeGrid): number {
  return grid.reduce((count, age) => count + Number(age > 0), 0);
}

/** Counts the live cells in the 3 × 3 block around each cell, including the cell itself. */
function countBlocks(grid: LifeGrid): Uint8Array {
  const counts = new Uint8Array(grid.length);
  grid.forEach((age, index) => {
    if (age <= 0) {
      return;
    }
    const row = Math.floor(index / LIFE_GRID_SIZE);
    const column = index % LIFE_GRID_SIZE;
    for (let y = row - 1; y <= row + 1; y++) {
      for (let x = column - 1; x <= column + 1; x++) {
        const neighborIndex = wrapCoordinate(y) * LIFE_GRID_SIZE + wrapCoordinate(x);
        counts[neighborIndex] = (counts[neighborIndex] ?? 0) + 1;
      }
    }
  });
  return counts;
}

/** Applies Conway's rule B3/S23 once. */
export function stepLifeGrid(grid: LifeGrid): LifeGrid {
  const blockCounts = countBlocks(grid);
  return grid.map((age, index) => {
    const neighborCount = (blockCounts[index] ?? 0) - Number(age > 0);
    if (age <= 0) {
      return neighborCount === 3 ? 1 : Math.min(age + 1, 0);
    }
    return neighborCount === 2 || neighborCount === 3
      ? Math.min(age + 1, MAX_CELL_AGE)
      : -MAX_CELL_AGE;
  });
}
