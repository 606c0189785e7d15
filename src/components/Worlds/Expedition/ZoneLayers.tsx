import { SCENERY_SIZE, WALL_THICKNESS } from '@tawny/domain/expeditions';
import type { ExpeditionZone } from '@tawny/domain/expeditions';
import { clampValue } from '@tawny/domain/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { Stage } from '../../../utils/worlds/stage';
import { ParallaxLayer } from '../Scenery/ParallaxLayer';

/** Two zones cross-fade over at most this distance before their boundary. */
const MAX_FADE_LENGTH = 420;
const BACKDROP_SPEED = 0.25;
/** A backdrop is an opaque picture, through which the ambient light has to show. */
const BACKDROP_OPACITY = 0.8;
const FULL_SIZE_WALL_STAGE_WIDTH = 660;
const WALL_LAYERS = [
  { speed: 0.55, scale: 1.6, opacity: 0.28 },
  { speed: 1.2, scale: 1, opacity: 1 },
];
/** Offsets the right wall, so that it is not the mirror image of the left one. */
const RIGHT_WALL_SHIFT = 210;

interface ZoneLayersProps {
  zone: ExpeditionZone;
  /** The offsets of the adjacent zones, which are infinite at the ends of the axis. */
  previousOffset: number;
  endOffset: number;
  direction: 1 | -1;
  offset: SharedValue<number>;
  stage: Stage;
}

export function ZoneLayers({
  zone,
  previousOffset,
  endOffset,
  direction,
  offset,
  stage,
}: ZoneLayersProps): ReactNode {
  const { offset: startOffset, backdropUri, wallUri } = zone;
  const fadeInLength = Math.min(Math.abs(startOffset - previousOffset), MAX_FADE_LENGTH);
  const fadeOutLength = Math.min(Math.abs(endOffset - startOffset), MAX_FADE_LENGTH);
  const fadeStyle = useAnimatedStyle(() => {
    const fadeIn = 1 + ((offset.get() - startOffset) * direction) / fadeInLength;
    const fadeOut = ((endOffset - offset.get()) * direction) / fadeOutLength;
    return { opacity: Math.max(0, Math.min(fadeIn, fadeOut, 1)) };
  });
  const backdropSize = Math.max(stage.width, stage.height);
  const wallScale = clampValue(stage.width / FULL_SIZE_WALL_STAGE_WIDTH, 0.6, 1.4);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {backdropUri !== undefined && (
        <ParallaxLayer
          imageUri={backdropUri}
          tileWidth={backdropSize}
          tileHeight={backdropSize}
          viewportLength={stage.height}
          offset={offset}
          speed={BACKDROP_SPEED}
          style={{ left: (stage.width - backdropSize) / 2, opacity: BACKDROP_OPACITY }}
        />
      )}
      {wallUri !== undefined &&
        WALL_LAYERS.flatMap(({ speed, scale, opacity }) =>
          (['leftWall', 'rightWall'] as const).map((side) => (
            <ParallaxLayer
              key={`${side}-${speed}`}
              imageUri={wallUri}
              tileWidth={WALL_THICKNESS * wallScale * scale}
              tileHeight={SCENERY_SIZE * wallScale * scale}
              viewportLength={stage.height + RIGHT_WALL_SHIFT}
              offset={offset}
              speed={speed}
              style={[styles[side], { opacity }]}
            />
          )),
        )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  leftWall: { left: 0 },
  rightWall: { right: 0, top: -RIGHT_WALL_SHIFT, transform: [{ scaleX: -1 }] },
});
