import { clampValue } from '@tawny/domain/math';
import { use, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SidePanelContext } from '../../context/SidePanelContext';
import { SPACE } from '../../theme';

interface RadioRowProps {
  /** The accessible name of the group. */
  label: string;
  /** The space between wrapped lines. */
  rowGap?: number;
  /** The child to scroll into view, or -1 for none. */
  selectedIndex: number;
  children: ReactNode[];
}

/** A radio group that wraps in a side panel, or scrolls through the parent's `SPACE.lg` padding. */
export function RadioRow({ label, rowGap = 0, selectedIndex, children }: RadioRowProps): ReactNode {
  const isWrapped = use(SidePanelContext);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  // An estimate that assumes children of equal width.
  const selectionCenter = (contentWidth * (selectedIndex + 0.5)) / children.length;

  useEffect(() => {
    if (selectedIndex >= 0 && contentWidth > viewportWidth) {
      const x = clampValue(selectionCenter - viewportWidth / 2, 0, contentWidth - viewportWidth);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [selectedIndex, selectionCenter, contentWidth, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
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
