import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../theme';
import { Chip } from '../Chip';

interface ChoiceChipsProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
}

/** One row of exclusive choices. It scrolls through its parent's `SPACE.lg` padding. */
export function ChoiceChips<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: ChoiceChipsProps<Option>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          aria-checked={option === selectedOption}
          isHighlighted={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
