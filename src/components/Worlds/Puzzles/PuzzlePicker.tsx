import type { Puzzle } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';
import { StatusMark } from '../../Task/StatusMark';
import { Touchable } from '../../Touchable';
import { RadioRow } from '../RadioRow';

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
  return (
    <RadioRow
      label="Puzzles"
      selectedIndex={puzzles.findIndex(({ id }) => id === selectedId)}
      rowGap={SPACE.sm}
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
    </RadioRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  selected: { borderWidth: 2, borderColor: BRAND.fill },
});
