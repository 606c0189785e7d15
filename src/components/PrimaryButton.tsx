import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { BRAND, MAX_CONTROL_FONT_SCALE, RADIUS, SPACE } from '../theme';
import { AppText } from './AppText';
import { HorizontalGradient } from './HorizontalGradient';
import { Touchable } from './Touchable';

interface PrimaryButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PrimaryButton({
  label,
  onPress,
  isDisabled = false,
  isBusy = false,
  style,
}: PrimaryButtonProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[style, isDisabled && styles.disabled]}
    >
      <HorizontalGradient colors={BRAND.buttonGradient} style={styles.fill}>
        {isBusy && <ActivityIndicator aria-hidden color={BRAND.onGradient} />}
        <AppText
          variant="heading"
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </HorizontalGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1, color: BRAND.onGradient },
  disabled: { opacity: 0.4 },
});
