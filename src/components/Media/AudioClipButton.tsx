import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { BRAND, FONT_FAMILY, INFINITE_REPETITIONS, RADIUS, SPACE } from '../../theme';
import { Glyph } from '../Glyph';
import { HorizontalGradient } from '../HorizontalGradient';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';

interface AudioClipButtonProps {
  label: string;
  isPlaying: boolean;
  onPress: () => void;
}

export function AudioClipButton({ label, isPlaying, onPress }: AudioClipButtonProps): ReactNode {
  const { colors } = useTheme();
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: isPlaying
      ? withRepeat(withSequence(withTiming(0.3), withTiming(1)), INFINITE_REPETITIONS)
      : 1,
  }));
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${stripInlineMarkup(label)}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isPlaying ? colors.brandSoft : colors.surface }]}
    >
      <HorizontalGradient colors={BRAND.buttonGradient} style={styles.disc}>
        <Glyph name={isPlaying ? 'stop' : 'play'} size={18} color={BRAND.onGradient} />
      </HorizontalGradient>
      <RichText
        text={label}
        variant="smallProse"
        tone={isPlaying ? 'brand' : 'text'}
        style={styles.label}
      />
      <Animated.View style={pulseStyle}>
        <Glyph
          name={isPlaying ? 'volume-high' : 'volume-medium-outline'}
          size={22}
          color={isPlaying ? colors.brand : undefined}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  label: { flex: 1, fontFamily: FONT_FAMILY.proseBold },
});
