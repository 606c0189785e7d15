import type { IconTable } from '@tawny/domain/content';
import { ADVENTURE_ICON_NAMES, isSameCell, listTiles, TILES } from '@tawny/domain/studio';
import type { AdventureLevel, TraceStep } from '@tawny/domain/studio';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardOwl } from './BoardOwl';
import { BoardTerrain } from './BoardTerrain';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { BOARD_COLORS } from '../../theme/boardColors';
import { describeBoard } from '../../utils/studio/describeBoard';
import { fitCellSize } from '../../utils/studio/fitCellSize';
import { Illustration } from '../Illustration';

const ITEM_MARGIN_RATIO = 0.12;
const ICON_NAME_BY_TILE: Record<string, string> = {
  [TILES.key]: ADVENTURE_ICON_NAMES.key,
  [TILES.gate]: ADVENTURE_ICON_NAMES.gate,
};

interface BoardProps {
  level: AdventureLevel;
  icons: IconTable;
  playedSteps: TraceStep[];
  stepDurationMs: number;
}

export function Board({ level, icons, playedSteps, stepDurationMs }: BoardProps): ReactNode {
  const { grass } = BOARD_COLORS[useTheme().scheme];
  const [area, setArea] = useState({ width: 0, height: 0 });
  const cellSize = fitCellSize(level.grid, area.width, area.height);
  const pose = playedSteps.at(-1)?.pose ?? level.start;
  const clearedCells = playedSteps.flatMap(({ clearedCell }) => clearedCell ?? []);
  const items = listTiles(level.grid).flatMap(({ tile, ...cell }) => {
    const iconName = isSameCell(cell, level.goal)
      ? ADVENTURE_ICON_NAMES.goal
      : ICON_NAME_BY_TILE[tile];
    const isCleared = clearedCells.some((clearedCell) => isSameCell(clearedCell, cell));
    return iconName && !isCleared ? { ...cell, iconName } : [];
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeBoard(level, pose)}
      style={[styles.board, { backgroundColor: grass }]}
    >
      <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
        {cellSize > 0 && (
          <View style={styles.layer}>
            <BoardTerrain grid={level.grid} cellSize={cellSize} />
            {items.map(({ x, y, iconName }) => (
              <View
                key={`${x},${y}`}
                style={[
                  styles.layer,
                  {
                    left: (x + ITEM_MARGIN_RATIO) * cellSize,
                    top: (y + ITEM_MARGIN_RATIO) * cellSize,
                  },
                ]}
              >
                <Illustration
                  icon={icons[iconName]}
                  size={cellSize * (1 - 2 * ITEM_MARGIN_RATIO)}
                />
              </View>
            ))}
            <BoardOwl
              key={level.id}
              pose={pose}
              cellSize={cellSize}
              stepDurationMs={stepDurationMs}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, padding: SPACE.md },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
