import { clamp } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

/**
 * Adds `change` on the UI thread, clamped from 0 to `max`. On the JavaScript thread `set` is
 * asynchronous, so `set(get() + change)` loses all but the last of one frame's changes.
 */
export function shiftSharedValue(
  sharedValue: SharedValue<number>,
  change: number,
  max: number,
): void {
  sharedValue.modify((value) => {
    'worklet';
    return clamp(value + change, 0, max);
  });
}
