import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { toggleId } from '../../utils/selection/toggleId';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';

interface TopicBarProps {
  topics: { id: string; name: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function TopicBar({ topics, selectedIds, onChange }: TopicBarProps): ReactNode {
  const { colors } = useTheme();
  // The remembered selection comes first, where it is visible. A tap then moves no chip.
  const [leadingIds] = useState(selectedIds);
  const orderedTopics = [
    ...topics.filter(({ id }) => leadingIds.includes(id)),
    ...topics.filter(({ id }) => !leadingIds.includes(id)),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        aria-checked={selectedIds.length === 0}
        label="All"
        isHighlighted={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {orderedTopics.map(({ id, name }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={name}
            label={name}
            isHighlighted={isSelected}
            leading={isSelected && <Glyph name="checkmark" size={16} color={colors.brand} />}
            onPress={() => onChange(toggleId(selectedIds, id))}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
