import { SCENERY_SIZE } from '@tawny/domain/expeditions';
import { clampValue } from '@tawny/domain/math';
import { STRIP_HEIGHT } from '@tawny/domain/timeMachine';
import type { TimeEvent, TimeScenery } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withDecay } from 'react-native-reanimated';

import { getRulerHeight, LANDMARK_SIZE, MIN_ZOOM, TimeTrack } from './TimeTrack';
import type { TimeTravel } from './useTimeTravel';
import { YearDisplay } from './YearDisplay';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { BRAND, RADIUS } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import { shiftSharedValue } from '../../../utils/worlds/shiftSharedValue';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';
import { AmbientLight } from '../Scenery/AmbientLight';
import { ParallaxLayer } from '../Scenery/ParallaxLayer';

/** The height between the header and the ruler at which the scenery has a zoom of 1. */
const REFERENCE_SKY_HEIGHT = 280;
const MAX_ZOOM = 1.7;

interface TimeScrubberProps {
  scenery: TimeScenery;
  events: TimeEvent[];
  travel: TimeTravel;
  stage: Stage;
}

export function TimeScrubber({ scenery, events, travel, stage }: TimeScrubberProps): ReactNode {
  const { scale, offset } = travel;
  const rulerHeight = getRulerHeight(useLabelScale());
  const skyHeight = stage.height - stage.topInset - rulerHeight;
  const zoom = clampValue(skyHeight / REFERENCE_SKY_HEIGHT, MIN_ZOOM, MAX_ZOOM);

  function travelToPoint({ x, y }: StagePoint): void {
    const target = offset.get() + (x - stage.width / 2) / zoom;
    const isAboveRuler = y < stage.height - rulerHeight;
    const landmark = scenery.landmarks.find(
      ({ year }) => isAboveRuler && Math.abs(scale.getOffset(year) - target) < LANDMARK_SIZE / 2,
    );
    travel.travelToYear(landmark?.year ?? scale.getYear(target));
  }

  return (
    <>
      <AmbientLight
        stops={scenery.eras.map(({ year, color }) => ({ offset: scale.getOffset(year), color }))}
        offset={offset}
        overlayColors={SCENERY_COLORS.horizonGlow}
      />
      {scenery.layers.map(({ imageUri, speed }) => (
        <ParallaxLayer
          key={speed}
          isHorizontal
          imageUri={imageUri}
          tileWidth={SCENERY_SIZE * zoom}
          tileHeight={STRIP_HEIGHT * zoom}
          viewportLength={stage.width}
          offset={offset}
          speed={speed * zoom}
          style={{ left: 0, bottom: rulerHeight }}
        />
      ))}
      <View style={[styles.ruler, { height: rulerHeight }]} />
      <TimeTrack landmarks={scenery.landmarks} events={events} travel={travel} zoom={zoom} />
      <View style={styles.needle} />
      <YearDisplay
        travel={travel}
        top={stage.topInset}
        height={skyHeight - LANDMARK_SIZE * zoom}
        zoom={zoom}
      />
      <GestureArea
        label="Landmarks along a timeline. Drag or tap to travel."
        onDrag={({ x }) => shiftSharedValue(offset, -x / zoom, scale.maxOffset)}
        onDragEnd={({ x }) =>
          offset.set(withDecay({ velocity: -x / zoom, clamp: [0, scale.maxOffset] }))
        }
        onTap={travelToPoint}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: SCENERY_COLORS.ruler,
  },
  needle: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: 20,
    width: 4,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.fill,
  },
});
