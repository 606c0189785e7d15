import { getNonogramClues, getSelectionClues } from '@tawny/domain/puzzles';
import type { NonogramClues } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { CellGrid } from './CellGrid';
import type { BoardProps } from './CellGrid';
import { useTheme } from '../../../context/ThemeContext';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { SPACE, WORLD_COLORS } from '../../../theme';
import { PUZZLE_COLORS } from '../../../theme/labColors';
import { getClueFont, getClueSize } from '../../../utils/puzzles/boardLayout';
import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';
import { AppText } from '../../AppText';
import { Glyph } from '../../Glyph';

const MARK_LABELS = { empty: 'empty', selected: 'filled', crossed: 'crossed out' };

export function NonogramBoard(boardProps: BoardProps): ReactNode {
  const { puzzle, marks, spriteUri, width, isSolved } = boardProps;
  const { colors } = useTheme();
  const clues = getNonogramClues(puzzle);
  const currentClues = getSelectionClues(puzzle, listSelectedIndices(marks));
  const labelScale = useLabelScale();
  const clueSize = getClueSize(puzzle, width, labelScale);
  const { fontSize, isCrowded } = getClueFont(clueSize, labelScale);
  const digitStyle = { fontSize, lineHeight: fontSize * 1.1, minWidth: clueSize * 0.28 };

  function renderClues(axis: keyof NonogramClues): ReactNode {
    return clues[axis].map((runs, index) => {
      const isMatched = runs.join() === currentClues[axis][index]?.join();
      const tone = isMatched ? 'correct' : 'text';
      const numbers = runs.length > 0 ? runs : [0];
      return (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${axis === 'rows' ? 'Row' : 'Column'} ${index + 1} needs ${numbers.join(', ')}`}
          style={[styles.clue, axis === 'rows' && styles.row, isCrowded && styles.crowdedClue]}
        >
          {numbers.map((runLength, runIndex) => (
            <AppText
              key={runIndex}
              variant="heading"
              tone={tone}
              allowFontScaling={false}
              isCentered
              style={[
                digitStyle,
                isCrowded && [styles.crowdedDigit, { backgroundColor: colors[tone] }],
              ]}
            >
              {runLength}
            </AppText>
          ))}
        </View>
      );
    });
  }

  return (
    <>
      <View style={[styles.row, { minHeight: clueSize, marginLeft: clueSize }]}>
        {renderClues('columns')}
      </View>
      <View style={styles.row}>
        <View style={{ width: clueSize }}>{renderClues('rows')}</View>
        <CellGrid
          {...boardProps}
          width={width - clueSize}
          dragMark="selected"
          describeCell={(index) => ({
            label: MARK_LABELS[marks[index] ?? 'empty'],
            content:
              marks[index] === 'selected' ? (
                <Image source={{ uri: spriteUri }} style={StyleSheet.absoluteFill} />
              ) : (
                !isSolved && (
                  <View style={styles.emptyCell}>
                    {marks[index] === 'crossed' && <Glyph name="close" size={18} />}
                  </View>
                )
              ),
          })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  clue: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: SPACE.xs },
  crowdedClue: { gap: 2, padding: 2 },
  // Without a tile each, the adjacent digits 1 and 3 would read as 13.
  crowdedDigit: { borderRadius: 4, color: WORLD_COLORS.stage },
  emptyCell: {
    width: '92%',
    height: '92%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '16%',
    backgroundColor: PUZZLE_COLORS.cell,
  },
});
