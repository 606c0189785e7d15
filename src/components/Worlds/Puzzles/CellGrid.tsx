import type { Puzzle } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { useCellDrag } from './useCellDrag';
import { describeCellPosition } from '../../../utils/puzzles/cellMarks';
import type { CellMark } from '../../../utils/puzzles/cellMarks';
import type { StagePoint } from '../../../utils/worlds/stage';

/** A solved board pulses once, diagonal by diagonal. */
const PULSE_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 1 }] },
    '50%': { transform: [{ scale: 0.6 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 500,
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;
const PULSE_DELAY_PER_DIAGONAL_MS = 70;

export interface BoardProps {
  puzzle: Puzzle;
  marks: CellMark[];
  spriteUri: string;
  /** The side of the board, in points. */
  width: number;
  isSolved: boolean;
  onPressCell: (index: number) => void;
  /** Gives `mark` to those of the cells that are empty. */
  onPaintCells: (indices: number[], mark: CellMark) => void;
}

interface CellGridProps extends BoardProps {
  /** The mark that a drag leaves. */
  dragMark?: CellMark;
  describeCell: (index: number) => { label: string; style?: ViewStyle; content: ReactNode };
}

export function CellGrid({
  puzzle: { size },
  marks,
  width,
  isSolved,
  dragMark,
  describeCell,
  onPressCell,
  onPaintCells,
}: CellGridProps): ReactNode {
  const isPulsing = !useReducedMotion() && isSolved;
  const cellSize = width / size;

  function findCellIndex({ x, y }: StagePoint): number {
    const isInside = Math.min(x, y) >= 0 && Math.max(x, y) < width;
    return isInside ? Math.floor(y / cellSize) * size + Math.floor(x / cellSize) : -1;
  }

  const { gesture, pressCell } = useCellDrag({
    findCellIndex,
    onDragCell:
      dragMark && ((index, previousIndex) => onPaintCells([previousIndex, index], dragMark)),
    onPressCell,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height: width }}>
        {marks.map((_, index) => {
          const { label, style, content } = describeCell(index);
          const row = Math.floor(index / size);
          const column = index % size;
          const animationDelay = (row + column) * PULSE_DELAY_PER_DIAGONAL_MS;
          const frame = {
            left: column * cellSize,
            top: row * cellSize,
            width: cellSize,
            height: cellSize,
          };
          return (
            <Pressable
              key={index}
              role="button"
              aria-label={`${describeCellPosition(index, size)}, ${label}`}
              disabled={isSolved}
              onPress={() => pressCell(index)}
              style={({ pressed }) => [styles.cell, frame, style, pressed && styles.pressed]}
            >
              <Animated.View
                style={[
                  StyleSheet.absoluteFill,
                  styles.content,
                  isPulsing && { ...PULSE_ANIMATION, animationDelay },
                ]}
              >
                {content}
              </Animated.View>
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', pointerEvents: 'box-only' },
  content: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
