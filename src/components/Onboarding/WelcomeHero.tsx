import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeArtwork } from './WelcomeArtwork';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { BRAND, MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { GradientOwlButton } from '../Owl/GradientOwlButton';

/** How much higher the base is at the right edge than at the left edge. */
const SLANT_HEIGHT = 56;
const ARTWORK_HEIGHT_RATIO = 0.38;
/** Leaves room for the heading below the hero. */
const LARGE_TEXT_HEIGHT_RATIO = 0.2;
const MAX_ARTWORK_SIZE = 420;

export function WelcomeHero(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const heightRatio = useIsLargeText() ? LARGE_TEXT_HEIGHT_RATIO : ARTWORK_HEIGHT_RATIO;
  const artworkSize = Math.min(height * heightRatio, width - 2 * SPACE.xl, MAX_ARTWORK_SIZE);
  const rotate = `${-Math.atan2(SLANT_HEIGHT, width)}rad`;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACE.lg }]}>
      <LinearGradient
        colors={BRAND.heroGradient}
        start={[0.2, 0]}
        end={[0.8, 1]}
        style={styles.gradient}
      />
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        Tawny
      </AppText>
      <WelcomeArtwork size={artworkSize} />
      <View
        style={[styles.base, { backgroundColor: colors.background, transform: [{ rotate }] }]}
      />
      <GradientOwlButton />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingBottom: SLANT_HEIGHT,
    overflow: 'hidden',
  },
  // Ending above the clipped edge avoids an antialiased line below the base.
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 1, left: 0 },
  name: { fontSize: 44, lineHeight: 56, color: BRAND.onGradient },
  base: {
    position: 'absolute',
    left: '-10%',
    right: '-10%',
    bottom: -1.5 * SLANT_HEIGHT,
    height: 2 * SLANT_HEIGHT,
  },
});
