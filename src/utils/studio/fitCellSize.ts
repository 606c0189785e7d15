const MAX_CELL_SIZE = 76;

/** The largest whole side of a square at which `grid` fits in the given area. */
export function fitCellSize(grid: string[], width: number, height: number): number {
  const columnCount = grid[0]?.length ?? 1;
  return Math.floor(Math.min(MAX_CELL_SIZE, width / columnCount, height / grid.length));
}
