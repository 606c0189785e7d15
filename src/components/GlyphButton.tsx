import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';

interface GlyphButtonProps {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
}

export function GlyphButton({
  glyph,
  label,
  onPress,
  color,
  isDisabled = false,
}: GlyphButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Glyph name={glyph} size={26} color={color ?? colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
