import type { Expedition } from '@tawny/domain/expeditions';
import { clampValue } from '@tawny/domain/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { BRAND, MIN_TOUCH_SIZE, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import type { Stage } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';

const THUMB_SIZE = 22;

interface ExpeditionGaugeProps {
  expedition: Expedition;
  offset: SharedValue<number>;
  stage: Stage;
  onTravel: (offset: number, isAnimated: boolean) => void;
}

/** The whole axis in miniature, with one segment per zone. */
export function ExpeditionGauge({
  expedition,
  offset,
  stage,
  onTravel,
}: ExpeditionGaugeProps): ReactNode {
  const { axis, zones, direction, maxOffset } = expedition;
  const top = stage.topInset + SPACE.xl;
  const height = stage.height - top - SPACE.xl;
  const endOffset = maxOffset - zones[0].offset;
  const getOffsetAt = (y: number): number => clampValue(y / height, 0, 1) * maxOffset;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (offset.get() / maxOffset) * height }],
  }));
  return (
    <View style={[styles.gauge, { top, height }]}>
      <View style={[styles.track, direction === -1 && styles.reversed]}>
        {zones.map((zone, index) => (
          <View
            key={zone.name}
            style={{
              flex: Math.abs((zones[index + 1]?.offset ?? endOffset) - zone.offset),
              backgroundColor: zone.color,
            }}
          />
        ))}
      </View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
      <GestureArea
        label={`${axis.name} gauge. Tap or drag to jump.`}
        onDrag={(_, { y }) => onTravel(getOffsetAt(y), false)}
        onTap={({ y }) => onTravel(getOffsetAt(y), true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { position: 'absolute', right: 0, width: MIN_TOUCH_SIZE, alignItems: 'center' },
  track: {
    flex: 1,
    width: 11,
    gap: 1.5,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: WORLD_COLORS.onCover,
    backgroundColor: WORLD_COLORS.onCover,
  },
  reversed: { flexDirection: 'column-reverse' },
  thumb: {
    position: 'absolute',
    top: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: WORLD_COLORS.onCover,
    backgroundColor: BRAND.fill,
  },
});
