import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StepScroll } from './StepScroll';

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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <StepScroll>{children}</StepScroll>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
