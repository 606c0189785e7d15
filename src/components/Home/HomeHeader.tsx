import { useNavigation } from '@react-navigation/native';
import { isActiveOnDate } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground } from './HeaderBackground';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { BRAND, MAX_BAR_FONT_SCALE, PALETTES, RADIUS, SPACE, TEXT_VARIANTS } from '../../theme';
import { getGreeting } from '../../utils/text/getGreeting';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { LearnerOwl } from '../Owl/LearnerOwl';

export const EXPANDED_HEADER_HEIGHT = 92;
const COLLAPSED_HEADER_HEIGHT = 52;
const COLLAPSE_RANGE = [0, EXPANDED_HEADER_HEIGHT - COLLAPSED_HEADER_HEIGHT];
/** Centres the title once the greeting above it has faded out. */
const COLLAPSED_TITLE_OFFSET = -TEXT_VARIANTS.smallLabel.lineHeight / 2;

function interpolateCollapse(
  scrollY: number,
  expandedValue: number,
  collapsedValue: number,
): number {
  'worklet';
  return interpolate(scrollY, COLLAPSE_RANGE, [expandedValue, collapsedValue], 'clamp');
}

interface HomeHeaderProps {
  scrollY: SharedValue<number>;
}

export function HomeHeader({ scrollY }: HomeHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const isActiveToday = isActiveOnDate(useProgress(), now);

  const rowStyle = useAnimatedStyle(() => ({
    height: interpolateCollapse(scrollY.get(), EXPANDED_HEADER_HEIGHT, COLLAPSED_HEADER_HEIGHT),
  }));
  const avatarStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolateCollapse(scrollY.get(), 1, 0.7) }],
  }));
  const greetingStyle = useAnimatedStyle(() => ({
    opacity: interpolateCollapse(scrollY.get(), 1, 0),
  }));
  const titlesStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolateCollapse(scrollY.get(), 0, COLLAPSED_TITLE_OFFSET) }],
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <HeaderBackground />
      <Animated.View style={[styles.row, rowStyle]}>
        {!isLargeText && (
          <Animated.View style={[styles.avatar, avatarStyle]}>
            <LearnerOwl size={46} />
          </Animated.View>
        )}
        <Animated.View style={[styles.titles, titlesStyle]}>
          <Animated.View style={greetingStyle}>
            <AppText
              variant="smallLabel"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.text}
            >
              {getGreeting(now)}
            </AppText>
          </Animated.View>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {isActiveToday ? 'Nicely done today' : 'Time for one lesson?'}
          </AppText>
        </Animated.View>
        <GlyphButton
          glyph="search"
          label="Search lessons"
          color={BRAND.onGradient}
          onPress={() => navigation.navigate('Search')}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.brandSoft,
  },
  titles: { flex: 1 },
  text: { color: BRAND.onGradient },
});
