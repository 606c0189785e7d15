import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { SPACE, WORLD_COLORS } from '../../../theme';
import { formatLength } from '../../../utils/worlds/formatLength';
import { AppText } from '../../AppText';

const BAR_WIDTH = 96;

interface ScaleBarProps {
  exponent: SharedValue<number>;
  /** The stage's shorter side. */
  stageSize: number;
}

export function ScaleBar({ exponent, stageSize }: ScaleBarProps): ReactNode {
  const lengthText = useSampledValue(() =>
    formatLength((10 ** exponent.get() * BAR_WIDTH) / stageSize),
  );
  return (
    <View style={styles.container}>
      <AppText variant="caption" style={styles.length}>
        {lengthText}
      </AppText>
      <View style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACE.lg, bottom: SPACE.lg },
  // Large text reaches over the objects.
  length: { alignSelf: 'flex-start', borderRadius: 4, backgroundColor: WORLD_COLORS.badge },
  bar: {
    width: BAR_WIDTH,
    height: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: WORLD_COLORS.onCover,
  },
});
