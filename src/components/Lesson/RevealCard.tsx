import { use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { BRAND, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';
import { StepScrollContext } from './StepScroll';

interface RevealCardProps {
  text: string;
  isRevealed: boolean;
  onReveal: () => void;
}

export function RevealCard({ text, isRevealed, onReveal }: RevealCardProps): ReactNode {
  const { colors } = useTheme();
  const scrollRef = use(StepScrollContext);
  if (!isRevealed) {
    return (
      <Touchable onPress={onReveal} style={[styles.card, styles.cover]}>
        <Glyph name="eye-outline" color={colors.brand} />
        <AppText variant="label" tone="brand" isCentered>
          Make a guess, then tap to see
        </AppText>
      </Touchable>
    );
  }
  return (
    <Animated.View
      entering={FadeInDown}
      onLayout={() => scrollRef?.current?.scrollToEnd()}
      style={[styles.card, { backgroundColor: colors.brandSoft }]}
    >
      <RichText text={text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 88,
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
  },
  cover: { alignItems: 'center', borderWidth: 2, borderStyle: 'dashed', borderColor: BRAND.fill },
});
