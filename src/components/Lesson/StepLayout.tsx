import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StepScroll } from './StepScroll';
import type { StepScrollProps } from './StepScroll';

interface StepLayoutProps extends StepScrollProps {
  footer: ReactNode;
}

/**
 * A scrolling step above a footer that stays over the keyboard. Render it directly in `Screen`: the
 * keyboard overlap is calculated from its position in the parent view.
 */
export function StepLayout({ footer, ...scrollProps }: StepLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <StepScroll {...scrollProps} />
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
