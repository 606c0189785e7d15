import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { StagePoint } from '../../../utils/worlds/stage';

/** Nearer to the Sun than this many points, a marker shrinks so that it does not hide the others. */
const FULL_SIZE_DISTANCE = 18;

interface PlanetMarkerProps {
  imageUri: string;
  size: number;
  index: number;
  positions: SharedValue<StagePoint[]>;
}

export function PlanetMarker({ imageUri, size, index, positions }: PlanetMarkerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = positions.get()[index] ?? { x: 0, y: 0 };
    const scale = Math.min(Math.hypot(x, y) / FULL_SIZE_DISTANCE, 1) ** 2;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.Image
      source={{ uri: imageUri }}
      style={[
        { position: 'absolute', top: -size / 2, left: -size / 2, width: size, height: size },
        animatedStyle,
      ]}
    />
  );
}
