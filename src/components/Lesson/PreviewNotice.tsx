import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

export function PreviewNotice(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.brandSoft }]}>
      <Glyph name="eye-outline" size={16} color={colors.brand} />
      <AppText
        variant="smallLabel"
        tone="brand"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        Preview: your progress won’t change
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  text: { flexShrink: 1 },
});
