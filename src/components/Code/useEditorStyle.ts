import { FIGURE_PALETTES } from '@tawny/domain/figures';
import type { EditorCommand } from '@tawny/domain/studio';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme';

/** The hues of highlighted code in lesson figures. */
const SYNTAX_HUES = ['purple', 'green', 'orange', 'blue', 'teal'];

/** Returns the command that gives the editor page the app's colours and text size. */
export function useEditorStyle(): EditorCommand {
  const { scheme, colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () => ({
      type: 'style',
      cssVariables: {
        ...Object.fromEntries(SYNTAX_HUES.map((hue) => [hue, FIGURE_PALETTES[scheme].get(hue)])),
        scheme,
        fontSize: `${TEXT_VARIANTS.code.fontSize * fontScale}px`,
        background: colors.card,
        text: colors.text,
        secondary: colors.textSecondary,
        brand: colors.brand,
        danger: colors.danger,
        currentLine: colors.brandSoft,
        errorLine: colors.tints.red,
      },
    }),
    [scheme, colors, fontScale],
  );
}
