import { getNonogramClues, getSelectionClues } from '@tawny/domain/puzzles';
import type { NonogramClues } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { CellGrid } from './CellGrid';
import type { BoardProps } from './CellGrid';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { SPACE } from '../../../theme';
import { PUZZLE_COLORS } from '../../../theme/labColors';
import { getClueSize } from '../../../utils/puzzles/boardLayout';
import { listSelectedIndices } from '../../../utils/puzzles/cellMarks';
import { AppText } from '../../AppText';
import { Glyph } from '../../Glyph';

const MARK_LABELS = { empty: 'empty', selected: 'filled', crossed: 'crossed out' };

export function NonogramBoard(boardProps: BoardProps): ReactNode {
  const { puzzle, marks, spriteUri, width, isSolved } = boardProps;
  const clues = getNonogramClues(puzzle);
  const currentClues = getSelectionClues(puzzle, listSelectedIndices(marks));
  const clueSize = getClueSize(puzzle, width, useLabelScale());
  const digitStyle = {
    fontSize: clueSize * 0.3,
    lineHeight: clueSize * 0.33,
    minWidth: clueSize * 0.28,
  };

  function renderClues(axis: keyof NonogramClues): ReactNode {
    return clues[axis].map((runs, index) => {
      const isMatched = runs.join() === currentClues[axis][index]?.join();
      const numbers = runs.length > 0 ? runs : [0];
      return (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${axis === 'rows' ? 'Row' : 'Column'} ${index + 1} needs ${numbers.join(', ')}`}
          style={[styles.clue, axis === 'rows' && styles.row]}
        >
          {numbers.map((runLength, runIndex) => (
            <AppText
              key={runIndex}
              variant="heading"
              tone={isMatched ? 'correct' : 'text'}
              allowFontScaling={false}
              isCentered
              style={digitStyle}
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
      <View style={[styles.row, { height: clueSize, marginLeft: clueSize }]}>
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
  emptyCell: {
    width: '92%',
    height: '92%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '16%',
    backgroundColor: PUZZLE_COLORS.cell,
  },
});
