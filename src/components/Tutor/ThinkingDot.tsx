import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { INFINITE_REPETITIONS, RADIUS } from '../../theme';

const BOUNCE_HEIGHT = 5;
const RISE_DURATION_MS = 380;

interface ThinkingDotProps {
  delayMs: number;
}

export function ThinkingDot({ delayMs }: ThinkingDotProps): ReactNode {
  const { colors } = useTheme();
  const offsetY = useSharedValue(0);

  useEffect(() => {
    const rise = withTiming(-BOUNCE_HEIGHT, { duration: RISE_DURATION_MS });
    offsetY.set(withDelay(delayMs, withRepeat(rise, INFINITE_REPETITIONS, true)));
  }, [offsetY, delayMs]);

  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, bounceStyle]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
