import type { Pose } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { BRAND } from '../../theme';
import { LearnerOwl } from '../Owl/LearnerOwl';

/** The arrow's drawing extends past the owl's square by this share of it on each side. */
const ARROW_OVERHANG = 0.25;

interface BoardOwlProps {
  pose: Pose;
  cellSize: number;
  stepDurationMs: number;
}

export function BoardOwl({
  pose: { x, y, heading },
  cellSize,
  stepDurationMs,
}: BoardOwlProps): ReactNode {
  const timing = { duration: stepDurationMs };
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x * cellSize, timing) },
      { translateY: withTiming(y * cellSize, timing) },
    ],
  }));
  const headingStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${heading * 90}deg`, timing) }],
  }));
  return (
    <Animated.View style={[styles.layer, positionStyle]}>
      <LearnerOwl size={cellSize} />
      <Animated.View style={[styles.layer, { inset: -cellSize * ARROW_OVERHANG }, headingStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 60 60">
          <Path
            d="M30 2l7 9h-14z"
            fill={BRAND.fill}
            stroke={BRAND.onGradient}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
