import type { Planet } from '@tawny/domain/space';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { MAX_BAR_FONT_SCALE } from '../../../theme';
import type { StagePoint } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';

const MARKER_WIDTH = 160;
/** Saturn's picture is much higher than the planet in it. */
const MAX_LABEL_OFFSET = 12;
/** Nearer to the Sun than this many points, a marker shrinks so that it does not hide the others. */
const FULL_SIZE_DISTANCE = 18;

interface PlanetMarkerProps {
  planet: Planet;
  index: number;
  positions: SharedValue<StagePoint[]>;
  pictureScale: number;
  isSelected: boolean;
}

export function PlanetMarker({
  planet,
  index,
  positions,
  pictureScale,
  isSelected,
}: PlanetMarkerProps): ReactNode {
  const size = planet.pictureSize * pictureScale;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = positions.get()[index] ?? { x: 0, y: 0 };
    const scale = Math.min(Math.hypot(x, y) / FULL_SIZE_DISTANCE, 1) ** 2;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View style={[styles.marker, { top: -size / 2, height: size }, animatedStyle]}>
      <Image source={{ uri: planet.imageUri }} style={{ width: size, height: size }} />
      <AppText
        variant="smallLabel"
        tone={isSelected ? 'brand' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[
          styles.name,
          { top: size / 2 + Math.min(size / 2, MAX_LABEL_OFFSET * pictureScale) },
        ]}
      >
        {planet.name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_WIDTH / 2,
    width: MARKER_WIDTH,
    alignItems: 'center',
  },
  name: { position: 'absolute', fontSize: 12, lineHeight: 14 },
});
