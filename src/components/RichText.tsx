import { parseInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from './AppText';
import type { AppTextProps } from './AppText';
import { useTheme } from '../context/ThemeContext';
import { FONT_FAMILY, TEXT_VARIANTS } from '../theme';

const OPERATOR_PAIR_PATTERN = /[-=<>!&|+*/.?](?=[-=<>!&|+*/.?])/g;

/**
 * The code font draws `>=` as one sign, which a learner cannot type. React Native's renderer ignores
 * the font variant that turns this off, so a zero-width non-joiner separates the characters.
 */
function preventLigatures(code: string): string {
  return code.replace(OPERATOR_PAIR_PATTERN, '$&\u200C');
}

interface RichTextProps extends Omit<AppTextProps, 'children'> {
  /** May hold `**bold**`, `*italic*` and `` `code` `` spans. */
  text: string;
  /** Replaces the text of each span, for example to embed a gap. */
  renderSpan?: (spanText: string) => ReactNode;
}

export function RichText({
  text,
  renderSpan = (spanText) => spanText,
  variant = 'prose',
  ...textProps
}: RichTextProps): ReactNode {
  const { colors } = useTheme();
  const isProse = TEXT_VARIANTS[variant].fontFamily === FONT_FAMILY.prose;
  const spanStyles = {
    plain: undefined,
    // A heading is bold already, so its emphasis is a colour.
    bold: isProse ? styles.bold : { color: colors.brand },
    italic: styles.italic,
    code: [styles.code, { backgroundColor: colors.surface }],
  };
  return (
    <AppText variant={variant} {...textProps}>
      {parseInlineMarkup(text).map((span, index) => (
        <Text key={index} style={spanStyles[span.style]}>
          {renderSpan(span.style === 'code' ? preventLigatures(span.text) : span.text)}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILY.proseBold },
  italic: { fontFamily: FONT_FAMILY.proseItalic },
  code: { fontFamily: FONT_FAMILY.code },
});
