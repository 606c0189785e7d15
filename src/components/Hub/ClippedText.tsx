import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { Chip } from '../Chip';

/** The bottom padding of a post's text, which can be clipped without hiding anything. */
const CLIP_TOLERANCE = SPACE.md;

interface ClippedTextProps {
  onShowAll: () => void;
  children: ReactNode;
}

/**
 * Shrinks to the available height and offers the rest. A scroll view here would compete with the
 * feed for vertical swipes, and Android does not snap a pager that a nested view has scrolled.
 */
export function ClippedText({ onShowAll, children }: ClippedTextProps): ReactNode {
  const { colors } = useTheme();
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
    >
      <View style={styles.unboundedArea}>
        <View onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}>
          {children}
        </View>
      </View>
      {contentHeight > frameHeight + CLIP_TOLERANCE && (
        <LinearGradient
          colors={[`${colors.card}00`, colors.card]}
          locations={[0, 0.4]}
          style={styles.fade}
        >
          <Chip label="Show the whole post" isHighlighted onPress={onShowAll} />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden' },
  // Yoga measures the children of a view with this overflow without a height limit.
  unboundedArea: { overflow: 'scroll' },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.xs,
  },
});
