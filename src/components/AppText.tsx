import { use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';

import { TextScaleContext } from '../context/TextScaleContext';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme';
import type { TextVariant } from '../theme';

/** Titles grow less than body text, so that a long word still fits the width of a phone. */
const MAX_FONT_SIZE = 38;

export type TextTone = 'text' | 'textSecondary' | 'brand' | 'correct' | 'incorrect' | 'danger';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

function scaleFont({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const scale = use(TextScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / (TEXT_VARIANTS[variant].fontSize * scale),
      )}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[tone] },
        isCentered && { textAlign: 'center' },
        style,
        scale !== 1 && scaleFont(StyleSheet.flatten([TEXT_VARIANTS[variant], style]), scale),
      ]}
      {...textProps}
    />
  );
}
