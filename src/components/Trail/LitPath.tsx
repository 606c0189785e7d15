import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { BRAND, TRAIL_COLORS } from '../../theme';
import { GLOW_WIDTH } from '../../utils/trail/trailLayout';
import type { SegmentLayout } from '../../utils/trail/trailLayout';

/** Lets the screen transition end first. */
const DRAW_DELAY_MS = 350;
const DRAW_DURATION_MS = 900;

/** Stacked translucent strokes approximate a blur. SVG filters are too slow on Android. */
const STROKES = [
  ...[0.03, 0.05, 0.07, 0.1, 0.14, 0.2, 0.45].map((strokeOpacity, index) => ({
    stroke: BRAND.fill,
    strokeOpacity,
    strokeWidth: GLOW_WIDTH - 4 * index,
  })),
  { stroke: TRAIL_COLORS.litPath, strokeOpacity: 1, strokeWidth: 5 },
];

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LitPathProps {
  segment: SegmentLayout;
  /** If true at mount, the path is drawn from its start once the screen is focused. */
  isAnimated: boolean;
}

export function LitPath({ segment, isAnimated }: LitPathProps): ReactNode {
  const { pathData, maxLength } = segment;
  const drawnFraction = useSharedValue(isAnimated ? 0 : 1);
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: maxLength * (1 - drawnFraction.get()),
  }));

  useFocusEffect(
    useCallback(() => {
      drawnFraction.set(withDelay(DRAW_DELAY_MS, withTiming(1, { duration: DRAW_DURATION_MS })));
    }, [drawnFraction]),
  );

  return STROKES.map((strokeProps) => (
    <AnimatedPath
      key={strokeProps.strokeWidth}
      testID="lit-path"
      d={pathData}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={[maxLength, maxLength]}
      animatedProps={dashProps}
      {...strokeProps}
    />
  ));
}
