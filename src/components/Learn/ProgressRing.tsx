import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { BRAND } from '../../theme';

const SIZE = 30;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
}

/** Decorative: the control around it states the progress in its label. */
export function ProgressRing({ fraction }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <G
          fill="none"
          strokeWidth={STROKE_WIDTH}
          transform={`translate(${CENTER} ${CENTER}) rotate(-90)`}
        >
          <Circle r={RING_RADIUS} stroke={colors.track} />
          <Circle
            r={RING_RADIUS}
            stroke={BRAND.fill}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </G>
      </Svg>
    </View>
  );
}
