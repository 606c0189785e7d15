import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

/** Looks like a search field and opens the search screen, which alone loads the index. */
export function SearchLink(): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[styles.link, { backgroundColor: colors.card }]}
    >
      <Glyph name="search-outline" size={20} />
      <AppText tone="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Search lessons
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
});
