/** The characters of a level's grid. A digit is a path square with a signpost. */
export const TILES = { path: '.', tree: '#', water: '~', key: 'k', gate: 'G' } as const;

export const COMMAND_NAMES = [
  'move',
  'turn_left',
  'turn_right',
  'fly',
  'pick_up',
  'unlock',
  'path_ahead',
  'path_left',
  'path_right',
  'water_ahead',
  'gate_ahead',
  'on_key',
  'at_nest',
  'read_sign',
  'position',
] as const;

export type CommandName = (typeof COMMAND_NAMES)[number];

/** Zero-based, from the top left corner. */
export interface Cell {
  x: number;
  y: number;
}

export function isSameCell(first: Cell, second: Cell): boolean {
  return first.x === second.x && first.y === second.y;
}

export function listTiles(grid: string[]): (Cell & { tile: string })[] {
  return grid.flatMap((row, y) => [...row].map((tile, x) => ({ x, y, tile })));
}

/** Returns 0 for a tile without a signpost. */
export function getSignNumber(tile: string): number {
  return Number(tile) || 0;
}
