import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SCENERY_COLORS } from '../../../theme/sceneryColors';

const HEIGHT = 100;
/** How far each end reaches behind the adjacent chamber. */
const OVERLAP = 14;

interface TunnelsProps {
  width: number;
  /** The horizontal positions of the top and the bottoms, as fractions of `width`. */
  start: number;
  ends: number[];
}

export function Tunnels({ width, start, ends }: TunnelsProps): ReactNode {
  const pathData = ends
    .map(
      (end) =>
        `M${start * width} 0C${start * width} ${HEIGHT * 0.8} ${end * width} ${HEIGHT * 0.2} ${end * width} ${HEIGHT}`,
    )
    .join('');
  return (
    <View aria-hidden style={styles.tunnels}>
      <Svg width={width} height={HEIGHT}>
        <Path d={pathData} fill="none" stroke={SCENERY_COLORS.tunnelEdge} strokeWidth={34} />
        <Path d={pathData} fill="none" stroke={SCENERY_COLORS.tunnel} strokeWidth={28} />
        <Path
          d={pathData}
          fill="none"
          stroke={SCENERY_COLORS.tunnelEdge}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 12"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tunnels: { marginVertical: -OVERLAP, pointerEvents: 'none' } });
