import type { Expedition } from '@tawny/domain/expeditions';
import { clampValue } from '@tawny/domain/math';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import { getProbeY } from '../../../utils/expeditions/expeditionTravel';
import type { Stage } from '../../../utils/worlds/stage';

interface ExpeditionProbeProps {
  expedition: Expedition;
  stage: Stage;
}

/** The vehicle, and the line at which the read-outs are measured. */
export function ExpeditionProbe({ expedition, stage }: ExpeditionProbeProps): ReactNode {
  const size = clampValue(stage.width / 6.5, 56, 120);
  return (
    <View
      aria-hidden
      style={[styles.probe, { top: getProbeY(stage, expedition.direction) - size / 2 }]}
    >
      <Image source={{ uri: expedition.vehicleUri }} style={{ width: size, height: size }} />
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    left: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { width: MIN_TOUCH_SIZE / 2, height: 2, backgroundColor: SCENERY_COLORS.guideLine },
});
