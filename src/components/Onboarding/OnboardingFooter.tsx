import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../theme';

interface OnboardingFooterProps {
  children: ReactNode;
}

/** A centred column at the bottom of an onboarding screen, clear of the home indicator. */
export function OnboardingFooter({ children }: OnboardingFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACE.xl }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
});
