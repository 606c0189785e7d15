import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { StagePoint } from '../../utils/worlds/stage';

const MAX_TAP_DISTANCE = 10;

interface GestureAreaProps {
  /** Describes the picture to a screen reader. */
  label: string;
  /** `change` and `scaleChange` are relative to the previous call. */
  onDrag?: (change: StagePoint, position: StagePoint, pointerCount: number) => void;
  onPinch?: (scaleChange: number, focus: StagePoint) => void;
  /** `velocity` is in points per second. */
  onDragEnd?: (velocity: StagePoint) => void;
  onTap?: (position: StagePoint) => void;
}

/** A transparent layer over a stage's picture. Its handlers run on the JavaScript thread. */
export function GestureArea({
  label,
  onDrag,
  onPinch,
  onDragEnd,
  onTap,
}: GestureAreaProps): ReactNode {
  const pan = Gesture.Pan().runOnJS(true).averageTouches(true);
  const pinch = Gesture.Pinch().runOnJS(true);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE);
  pan.onChange((event) =>
    onDrag?.({ x: event.changeX, y: event.changeY }, event, event.numberOfPointers),
  );
  pan.onEnd((event) => onDragEnd?.({ x: event.velocityX, y: event.velocityY }));
  pinch.onChange((event) => onPinch?.(event.scaleChange, { x: event.focalX, y: event.focalY }));
  tap.onStart((event) => onTap?.(event));
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
