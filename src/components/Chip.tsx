import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const PILL_HEIGHT = 38;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Draws the chip in the brand colour: a selected filter, or a secondary action. */
  isHighlighted?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pill-shaped control. A filter also passes `role` ("checkbox" or "radio") and `aria-checked`. */
export function Chip({
  label,
  isHighlighted = false,
  leading,
  trailing,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const pillColors = isHighlighted
    ? { backgroundColor: colors.brandSoft, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.track };
  return (
    <Touchable
      style={[styles.target, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, pillColors]}>
        {leading}
        <AppText
          variant="smallLabel"
          tone={isHighlighted ? 'brand' : 'text'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2,
  },
  disabled: { opacity: 0.5 },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
});
