import { use } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SidePanelContext } from '../../context/SidePanelContext';
import { SPACE } from '../../theme';

interface RadioRowProps {
  /** The accessible name of the group. */
  label: string;
  /** The space between wrapped lines. */
  rowGap?: number;
  children: ReactNode;
}

/** A radio group that wraps in a side panel, or scrolls through the parent's `SPACE.lg` padding. */
export function RadioRow({ label, rowGap = 0, children }: RadioRowProps): ReactNode {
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
      contentContainerStyle={[styles.row, isWrapped && { flexWrap: 'wrap', rowGap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', columnGap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
