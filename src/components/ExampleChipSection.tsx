import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Section } from './Section';
import { SPACE } from '../theme';

interface ExampleChipSectionProps {
  title: string;
  examples: readonly string[];
  onSelect: (example: string) => void;
}

/** Example values for an empty text field. */
export function ExampleChipSection({
  title,
  examples,
  onSelect,
}: ExampleChipSectionProps): ReactNode {
  if (examples.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View style={styles.chips}>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
