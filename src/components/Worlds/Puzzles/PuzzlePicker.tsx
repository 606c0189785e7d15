import type { Puzzle } from '@tawny/domain/puzzles';
import { use } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SidePanelContext } from '../../../context/SidePanelContext';
import { BRAND, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';
import { StatusMark } from '../../Task/StatusMark';
import { Touchable } from '../../Touchable';

interface PuzzlePickerProps {
  puzzles: Puzzle[];
  selectedId: string;
  solvedIds: string[];
  onSelect: (puzzle: Puzzle) => void;
}

export function PuzzlePicker({
  puzzles,
  selectedId,
  solvedIds,
  onSelect,
}: PuzzlePickerProps): ReactNode {
  const isWrapped = use(SidePanelContext);
  return (
    <ScrollView
      horizontal={!isWrapped}
      scrollEnabled={!isWrapped}
      role="radiogroup"
      aria-label="Puzzles"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={[styles.row, isWrapped && styles.wrapped]}
    >
      {puzzles.map((puzzle, index) => {
        const isSolved = solvedIds.includes(puzzle.id);
        return (
          <Touchable
            key={puzzle.id}
            role="radio"
            aria-label={`Puzzle ${index + 1}${isSolved ? ', solved' : ''}`}
            aria-checked={puzzle.id === selectedId}
            onPress={() => onSelect(puzzle)}
            style={[styles.tile, puzzle.id === selectedId && styles.selected]}
          >
            {isSolved ? (
              <StatusMark status="correct" />
            ) : (
              <AppText variant="label">{index + 1}</AppText>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  wrapped: { flexWrap: 'wrap' },
  tile: {
    width: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  selected: { borderWidth: 2, borderColor: BRAND.fill },
});
