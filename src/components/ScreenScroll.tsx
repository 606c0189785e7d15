import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TextScaleContext } from '../context/TextScaleContext';
import { useIsPortraitTablet } from '../hooks/layout/useIsPortraitTablet';
import { useScrollBottomPadding } from '../hooks/layout/useScrollBottomPadding';
import { MAX_READING_WIDTH, SPACE, TABLET_TEXT_SCALE } from '../theme';

interface ScreenScrollProps {
  /** Centres the content in a reading column on wide screens. */
  isNarrow?: boolean;
  /** Enlarges short content and centres it vertically on a portrait tablet. */
  isShort?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body. It keeps the focused input above the keyboard. */
export function ScreenScroll({
  isNarrow = false,
  isShort = false,
  children,
}: ScreenScrollProps): ReactNode {
  const isEnlarged = useIsPortraitTablet() && isShort;
  const paddingBottom = useScrollBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACE.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isNarrow && styles.narrow,
        isEnlarged && styles.centered,
        { paddingBottom },
      ]}
    >
      <TextScaleContext value={isEnlarged ? TABLET_TEXT_SCALE : 1}>{children}</TextScaleContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  narrow: { width: '100%', maxWidth: MAX_READING_WIDTH, alignSelf: 'center' },
  centered: { justifyContent: 'center' },
});
