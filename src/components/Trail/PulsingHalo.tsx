import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { INFINITE_REPETITIONS, TRAIL_COLORS } from '../../theme';
import { NEXT_NODE_SIZE } from '../../utils/trail/trailLayout';

const PULSE_TIMING = { duration: 2000, easing: Easing.out(Easing.quad) };
const PULSE_GROWTH = 0.4;

interface PulsingHaloProps {
  centerX: number;
}

/** With reduced motion Reanimated skips to the end of the pulse, where it is transparent. */
export function PulsingHalo({ centerX }: PulsingHaloProps): ReactNode {
  const phase = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - phase.get(),
    transform: [{ scale: 1 + PULSE_GROWTH * phase.get() }],
  }));

  useFocusEffect(
    useCallback(() => {
      phase.set(withRepeat(withTiming(1, PULSE_TIMING), INFINITE_REPETITIONS));
      return () => phase.set(0);
    }, [phase]),
  );

  return (
    <View style={[styles.circle, styles.halo, { left: centerX - NEXT_NODE_SIZE / 2 }]}>
      <Animated.View testID="trail-pulse" style={[styles.circle, pulseStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: NEXT_NODE_SIZE,
    height: NEXT_NODE_SIZE,
    borderRadius: NEXT_NODE_SIZE / 2,
    backgroundColor: TRAIL_COLORS.halo,
  },
  halo: { position: 'absolute', top: 0, pointerEvents: 'none', boxShadow: TRAIL_COLORS.haloShadow },
});
