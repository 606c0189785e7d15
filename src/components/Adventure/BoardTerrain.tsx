import { getSignNumber, listTiles, TILES } from '@tawny/domain/studio';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { G, Path, Rect, Svg, Text } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY } from '../../theme';
import { BOARD_COLORS } from '../../theme/boardColors';

/** The side of a square in the units of the shapes, which are relative to its top left corner. */
const TILE_SIZE = 40;
const SHAPES = {
  square: 'm8 1h24q7 0 7 7v24q0 7-7 7h-24q-7 0-7-7v-24q0-7 7-7z',
  ripples: 'm8 15q3.5-4 7 0t7 0m-4 11q3.5-4 7 0t7 0',
  trunk: 'm18 29h4v7h-4z',
  crown: 'm20 4l9 13h-4l8 13h-26l8-13h-4z',
  crownShade: 'm20 4l9 13h-4l8 13h-13z',
};

interface BoardTerrainProps {
  grid: string[];
  cellSize: number;
}

/** The parts of a level that never change. Each layer is one path, however large the grid. */
export const BoardTerrain = memo(function BoardTerrain({
  grid,
  cellSize,
}: BoardTerrainProps): ReactNode {
  const colors = BOARD_COLORS[useTheme().scheme];
  const tiles = listTiles(grid);
  const columnCount = tiles.length / grid.length;
  const treeTiles = tiles.filter(({ tile }) => tile === TILES.tree);
  const waterTiles = tiles.filter(({ tile }) => tile === TILES.water);
  const pathTiles = tiles.filter(({ tile }) => tile !== TILES.tree && tile !== TILES.water);
  const signTiles = tiles.filter(({ tile }) => getSignNumber(tile) > 0);

  function repeatShape(cells: typeof tiles, shape: string): string {
    return cells.map(({ x, y }) => `M${x * TILE_SIZE} ${y * TILE_SIZE}${shape}`).join('');
  }

  return (
    <Svg
      width={columnCount * cellSize}
      height={grid.length * cellSize}
      viewBox={`0 0 ${columnCount * TILE_SIZE} ${grid.length * TILE_SIZE}`}
    >
      <Path d={repeatShape(pathTiles, SHAPES.square)} fill={colors.path} />
      <Path d={repeatShape(waterTiles, SHAPES.square)} fill={colors.water} />
      <Path
        d={repeatShape(waterTiles, SHAPES.ripples)}
        fill="none"
        stroke={colors.ripple}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={repeatShape(treeTiles, SHAPES.trunk)} fill={colors.trunk} />
      <Path d={repeatShape(treeTiles, SHAPES.crown)} fill={colors.crown} />
      <Path d={repeatShape(treeTiles, SHAPES.crownShade)} fill={colors.crownShade} />
      {signTiles.map(({ x, y, tile }) => (
        <G key={`${x},${y}`} transform={`translate(${x * TILE_SIZE} ${y * TILE_SIZE})`}>
          <Rect x={18} y={24} width={4} height={12} fill={colors.sign} />
          <Rect x={7} y={5} width={26} height={22} rx={4} fill={colors.sign} />
          <Text
            x={20}
            y={22}
            fontSize={17}
            fontFamily={FONT_FAMILY.extraBold}
            textAnchor="middle"
            fill={colors.signText}
          >
            {tile}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
