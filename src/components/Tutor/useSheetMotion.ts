import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_DISTANCE = 160;
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 120;
const DISMISS_POINTS_PER_SECOND = 800;

interface SheetMotion {
  dragGesture: PanGesture;
  motionStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged or flicked down. */
export function useSheetMotion(isEnabled: boolean, onDismiss: () => void): SheetMotion {
  const offsetY = useSharedValue(isEnabled ? ENTRY_DISTANCE : 0);

  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_POINTS_PER_SECOND) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, motionStyle };
}
