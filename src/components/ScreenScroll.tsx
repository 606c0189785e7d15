import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScrollBottomPadding } from '../hooks/layout/useScrollBottomPadding';
import { MAX_READING_WIDTH, SPACE } from '../theme';

interface ScreenScrollProps {
  /** Centres the content in a reading column on wide screens. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body. It keeps the focused input above the keyboard. */
export function ScreenScroll({ isNarrow = false, children }: ScreenScrollProps): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACE.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isNarrow && styles.narrow, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  narrow: { width: '100%', maxWidth: MAX_READING_WIDTH, alignSelf: 'center' },
});
