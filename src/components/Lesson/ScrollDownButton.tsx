import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, RADIUS } from '../../theme';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

interface ScrollDownButtonProps {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  getOffsetY: () => number;
}

/** Floats in a scroll view's bottom corner, because content that is cut off can look complete. */
export function ScrollDownButton({ scrollRef, getOffsetY }: ScrollDownButtonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  function scrollDown(): void {
    scrollRef.current?.scrollTo({ y: getOffsetY(), animated: !isMotionReduced });
  }

  return (
    <Touchable aria-label="Scroll down" onPress={scrollDown} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        <Glyph name="arrow-down" size={18} color={colors.card} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  disc: { padding: 6, borderRadius: RADIUS.pill, ...ELEVATION.raised },
});
