import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { Glyph } from '../components/Glyph';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import type { TabItem } from './tabItems';

interface TabButtonProps {
  item: TabItem;
  isSelected: boolean;
  /** Puts the label beside the glyph instead of below it. */
  isInline?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TabButton({
  item,
  isSelected,
  isInline = false,
  onPress,
  style,
}: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const tone = isSelected ? 'brand' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[isInline ? styles.inline : styles.stacked, style]}
    >
      <Glyph name={isSelected ? item.selectedGlyph : item.glyph} color={colors[tone]} />
      <AppText
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={!isInline && styles.stackedLabel}
      >
        {item.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  stacked: { alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  stackedLabel: { fontSize: 12, lineHeight: 16 },
});
