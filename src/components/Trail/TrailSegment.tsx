import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LitPath } from './LitPath';
import { TRAIL_COLORS } from '../../theme';
import type { SegmentLayout } from '../../utils/trail/trailLayout';

interface TrailSegmentProps {
  segment: SegmentLayout;
  isLit: boolean;
  isAnimated: boolean;
}

/** Each segment is an SVG of its own, because Android backs an SVG with a bitmap of its full size. */
export function TrailSegment({ segment, isLit, isAnimated }: TrailSegmentProps): ReactNode {
  const { left, top, width, height } = segment.bounds;
  return (
    <View aria-hidden testID="trail-segment" style={[styles.segment, segment.bounds]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={segment.pathData}
          fill="none"
          stroke={TRAIL_COLORS.unlitPath}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray={[2, 11]}
        />
        {isLit && <LitPath segment={segment} isAnimated={isAnimated} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { position: 'absolute', pointerEvents: 'none' },
});
