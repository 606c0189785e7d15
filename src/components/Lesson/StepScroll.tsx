import { createContext, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { ScrollDownButton } from './ScrollDownButton';
import { useLayout } from '../../context/LayoutContext';
import { TextScaleContext } from '../../context/TextScaleContext';
import { useContentBelow } from '../../hooks/layout/useContentBelow';
import { MAX_READING_WIDTH, MAX_TWO_COLUMN_WIDTH, SPACE, TABLET_TEXT_SCALE } from '../../theme';

/** Lets a step's content scroll it. */
export const StepScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

/** A tablet centres a step. With this limit a short one does not move when the feedback opens. */
const MAX_TOP_SPACE_FRACTION = 0.22;

export interface StepScrollProps {
  /** Widens the step for two columns. */
  isWide?: boolean;
  children: ReactNode;
}

export function StepScroll({ isWide = false, children }: StepScrollProps): ReactNode {
  const { isTablet, contentWidth } = useLayout();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef({ width: 0, height: 0 });
  const { hasContentBelow, getNextOffsetY, scrollProps } = useContentBelow(SPACE.lg);
  const textScale = contentWidth >= MAX_READING_WIDTH ? TABLET_TEXT_SCALE : 1;

  // The input is last in a step, so it stays visible when the keyboard or the feedback takes space.
  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isRotated = layout.width !== viewportRef.current.width;
    if (!isRotated && layout.height < viewportRef.current.height) {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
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
        {isTablet && (
          <View style={[styles.growing, { maxHeight: height * MAX_TOP_SPACE_FRACTION }]} />
        )}
        <Animated.View
          entering={FadeIn}
          style={[styles.column, isWide && styles.wideColumn, !isTablet && styles.growing]}
        >
          <StepScrollContext value={scrollRef}>
            <TextScaleContext value={textScale}>{children}</TextScaleContext>
          </StepScrollContext>
        </Animated.View>
        {isTablet && <View style={styles.growing} />}
      </Animated.ScrollView>
      {hasContentBelow && <ScrollDownButton scrollRef={scrollRef} getOffsetY={getNextOffsetY} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  growing: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  wideColumn: { maxWidth: MAX_TWO_COLUMN_WIDTH, paddingHorizontal: SPACE.xxl },
});
