import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '../context/ThemeContext';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** A decorative Ionicons symbol. The control around it carries the accessible label. */
export function Glyph({ name, size = 24, color }: GlyphProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.textSecondary} />;
}
