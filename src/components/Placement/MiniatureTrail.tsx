import type { LessonState } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BRAND, TRAIL_COLORS } from '../../theme';

const NODE_SPACING = 32;
const HEIGHT = 60;
const WAVE_AMPLITUDE = 11;

const NODE_STYLES = {
  done: { r: 7, fill: BRAND.fill, stroke: TRAIL_COLORS.litPath, strokeWidth: 1.5 },
  available: { r: 11, fill: TRAIL_COLORS.availableNode, stroke: TRAIL_COLORS.halo, strokeWidth: 8 },
  locked: { r: 6, fill: TRAIL_COLORS.lockedNode, stroke: TRAIL_COLORS.unlitPath, strokeWidth: 1.5 },
};

interface MiniatureTrailProps {
  states: LessonState[];
}

function getNodeCenter(index: number): { cx: number; cy: number } {
  return { cx: (index + 0.5) * NODE_SPACING, cy: HEIGHT / 2 + (-1) ** index * WAVE_AMPLITUDE };
}

/** The curve from the node at `index` to the next one. */
function formatSegment(index: number): string {
  const start = getNodeCenter(index);
  const end = getNodeCenter(index + 1);
  const middleX = (start.cx + end.cx) / 2;
  return `M${start.cx} ${start.cy}C${middleX} ${start.cy} ${middleX} ${end.cy} ${end.cx} ${end.cy}`;
}

export function MiniatureTrail({ states }: MiniatureTrailProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${states.length * NODE_SPACING} ${HEIGHT}`}>
        {states.slice(1).map((endState, index) => (
          <Path
            key={index}
            d={formatSegment(index)}
            fill="none"
            stroke={endState === 'locked' ? TRAIL_COLORS.unlitPath : TRAIL_COLORS.litPath}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={endState === 'locked' ? [0.1, 5] : undefined}
          />
        ))}
        {states.map((state, index) => (
          <Circle key={index} {...getNodeCenter(index)} {...NODE_STYLES[state]} />
        ))}
      </Svg>
    </View>
  );
}
