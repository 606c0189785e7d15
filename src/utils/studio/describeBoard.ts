import { isSameCell, TILES } from '@tawny/domain/studio';
import type { LevelMap, Pose } from '@tawny/domain/studio';

const HEADING_NAMES = ['up', 'right', 'down', 'left'];
const NAME_BY_TILE = new Map<string, string>(
  Object.entries(TILES).map(([name, tile]) => [tile, name]),
);

/** The whole board in words, so that a level can be solved with a screen reader. */
export function describeBoard({ grid, goal }: LevelMap, pose: Pose): string {
  const headingName = HEADING_NAMES.at(pose.heading % HEADING_NAMES.length);
  const rowTexts = grid.map((row, y) => {
    const tileNames = [...row].map((tile, x) =>
      isSameCell({ x, y }, goal) ? 'nest' : (NAME_BY_TILE.get(tile) ?? `sign ${tile}`),
    );
    return `Row ${y + 1}: ${tileNames.join(', ')}.`;
  });
  return [
    `Your owl is in row ${pose.y + 1}, column ${pose.x + 1}, facing ${headingName}.`,
    ...rowTexts,
  ].join(' ');
}
