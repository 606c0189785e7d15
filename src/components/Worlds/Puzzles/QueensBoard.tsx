import { listConflicts } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { CellGrid } from './CellGrid';
import type { BoardProps } from './CellGrid';
import { RADIUS } from '../../../theme';
import { PUZZLE_COLORS } from '../../../theme/labColors';
import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';
import { Glyph } from '../../Glyph';

const MARK_LABELS = { empty: 'empty', selected: 'owl', crossed: 'crossed out' };

export function QueensBoard(boardProps: BoardProps): ReactNode {
  const { puzzle, marks, spriteUri } = boardProps;
  const conflicts = listConflicts(puzzle, listSelectedIndices(marks));
  return (
    <View style={styles.board}>
      <CellGrid
        {...boardProps}
        dragMark="crossed"
        describeCell={(index) => {
          const region = puzzle.cells[index] ?? 0;
          const mark = marks[index] ?? 'empty';
          const hasConflict = conflicts.includes(index);
          const getBorderWidth = (offset: number): number =>
            puzzle.cells[index + offset] === region ? 0 : 2;
          return {
            label: `garden ${region + 1}, ${MARK_LABELS[mark]}${hasConflict ? ', clashes with another owl' : ''}`,
            style: {
              backgroundColor: PUZZLE_COLORS.regions[region],
              borderColor: PUZZLE_COLORS.ink,
              borderLeftWidth: index % puzzle.size === 0 ? 2 : getBorderWidth(-1),
              borderRightWidth: (index + 1) % puzzle.size === 0 ? 2 : getBorderWidth(1),
              borderTopWidth: getBorderWidth(-puzzle.size),
              borderBottomWidth: getBorderWidth(puzzle.size),
            },
            content: (
              <>
                <View style={[StyleSheet.absoluteFill, styles.gridLines]} />
                {mark === 'crossed' && <Glyph name="close" size={18} color={PUZZLE_COLORS.ink} />}
                {mark === 'selected' && (
                  <Animated.View
                    entering={ZoomIn}
                    style={[styles.owl, hasConflict && styles.conflict]}
                  >
                    <Image source={{ uri: spriteUri }} style={StyleSheet.absoluteFill} />
                  </Animated.View>
                )}
              </>
            ),
          };
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: PUZZLE_COLORS.ink,
  },
  gridLines: { borderWidth: 0.5, borderColor: PUZZLE_COLORS.ink, opacity: 0.16 },
  owl: { width: '88%', aspectRatio: 1, borderRadius: RADIUS.pill },
  conflict: { borderWidth: 3, borderColor: PUZZLE_COLORS.conflict },
});
