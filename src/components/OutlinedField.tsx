import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { FormMessage } from './FormMessage';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE, TEXT_VARIANTS } from '../theme';

const FIELD_HEIGHT = 56;
const RAISED_LABEL_SCALE = 0.85;
const LABEL_TIMING = { duration: 150 };
/** Larger text would not fit `FIELD_HEIGHT`. */
const MAX_FIELD_FONT_SCALE = 1.6;

interface OutlinedFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  errorMessage?: string;
}

/** A single-line input on a card. Its label floats onto the border when it has focus or text. */
export function OutlinedField({
  label,
  errorMessage,
  ...inputProps
}: OutlinedFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || inputProps.value !== '';
  const validTone = isFocused ? 'brand' : 'textSecondary';
  const tone = errorMessage ? 'danger' : validTone;
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLabelRaised ? -FIELD_HEIGHT / 2 : 0, LABEL_TIMING) },
      { scale: withTiming(isLabelRaised ? RAISED_LABEL_SCALE : 1, LABEL_TIMING) },
    ],
  }));
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text, borderColor: colors[tone] }]}
          {...inputProps}
        />
        <Animated.View
          aria-hidden
          style={[styles.label, { backgroundColor: colors.card }, labelStyle]}
        >
          <AppText tone={tone} maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}>
            {label}
          </AppText>
        </Animated.View>
      </View>
      {errorMessage !== undefined && <FormMessage kind="error" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm, paddingTop: SPACE.sm },
  field: { justifyContent: 'center' },
  input: {
    height: FIELD_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_VARIANTS.smallProse.fontFamily,
    fontSize: TEXT_VARIANTS.smallProse.fontSize,
  },
  label: {
    position: 'absolute',
    left: SPACE.md,
    paddingHorizontal: 6,
    pointerEvents: 'none',
    transformOrigin: 'left',
  },
});
