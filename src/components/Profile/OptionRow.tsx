import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';

interface OptionRowProps {
  role: 'tablist' | 'radiogroup';
  label: string;
  isWrapping: boolean;
  children: ReactNode;
}

/** Without wrapping it scrolls sideways, which keeps the owl above it in view on a phone. */
export function OptionRow({ role, label, isWrapping, children }: OptionRowProps): ReactNode {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, isWrapping ? styles.wrapping : styles.inset]}
    >
      {children}
    </View>
  );
  if (isWrapping) {
    return row;
  }
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACE.lg },
  scroll: { flexGrow: 0, marginHorizontal: -SPACE.lg },
});
