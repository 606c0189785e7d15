import { createContext, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH, SPACE } from '../../theme';

/** Lets a dragged row scroll the step when it nears an edge. */
export const StepScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

interface StepLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A scrolling step above a footer that stays over the keyboard. Render it directly in `Screen`: the
 * keyboard overlap is calculated from its position in the parent view.
 */
export function StepLayout({ footer, children }: StepLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewportHeightRef = useRef(0);

  // The input is last in a step, so it stays visible when the keyboard or the feedback takes space.
  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current) {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
    viewportHeightRef.current = layout.height;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.scrollContent}
      >
        <Animated.View entering={FadeIn} style={styles.column}>
          <StepScrollContext value={scrollRef}>{children}</StepScrollContext>
        </Animated.View>
      </Animated.ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});
