import { use } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SidePanelContext } from '../../context/SidePanelContext';
import { SPACE } from '../../theme';
import { Chip } from '../Chip';

interface ChoiceChipsProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
  renderIcon?: (option: Option) => ReactNode;
}

/** Exclusive choices. They wrap in a side panel, or scroll through the parent's `SPACE.lg` padding. */
export function ChoiceChips<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
  renderIcon,
}: ChoiceChipsProps<Option>): ReactNode {
  const isWrapped = use(SidePanelContext);
  return (
    <ScrollView
      horizontal={!isWrapped}
      scrollEnabled={!isWrapped}
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.row, isWrapped && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          leading={renderIcon?.(option)}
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
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
});
