import { createContext, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { ScrollDownButton } from './ScrollDownButton';
import { useContentBelow } from '../../hooks/layout/useContentBelow';
import { MAX_READING_WIDTH, SPACE } from '../../theme';

/** Lets a step's content scroll it. */
export const StepScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

interface StepScrollProps {
  children: ReactNode;
}

export function StepScroll({ children }: StepScrollProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef({ width: 0, height: 0 });
  const { hasContentBelow, scrollProps } = useContentBelow();

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  // The input is last in a step, so it stays visible when the keyboard or the feedback takes space.
  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isRotated = layout.width !== viewportRef.current.width;
    if (!isRotated && layout.height < viewportRef.current.height) {
      scrollToEnd();
    }
    viewportRef.current = layout;
  }

  return (
    <View onLayout={handleViewportLayout} style={styles.viewport}>
      <Animated.ScrollView
        {...scrollProps}
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Animated.View entering={FadeIn} style={styles.column}>
          <StepScrollContext value={scrollRef}>{children}</StepScrollContext>
        </Animated.View>
      </Animated.ScrollView>
      {hasContentBelow && <ScrollDownButton onPress={scrollToEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});
