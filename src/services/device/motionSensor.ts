import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSensor } from '../Sensors';

const UPDATE_INTERVAL_MS = 33;

function convertToDegrees(orientation: Orientation): number {
  const degreesByOrientation: Partial<Record<Orientation, number>> = {
    [Orientation.LANDSCAPE_RIGHT]: 90,
    [Orientation.PORTRAIT_DOWN]: 180,
    [Orientation.LANDSCAPE_LEFT]: -90,
  };
  return degreesByOrientation[orientation] ?? 0;
}

/** On iOS an event's `orientation` is the device's, even when the interface has not rotated. */
const addIosListener: MotionSensor['addListener'] = (listener) => {
  let screenRotationDegrees = 0;
  const setOrientation = (orientation: Orientation): void => {
    screenRotationDegrees = convertToDegrees(orientation);
  };
  void getOrientationAsync().then(setOrientation);
  const subscriptions = [
    addOrientationChangeListener(({ orientationInfo }) =>
      setOrientation(orientationInfo.orientation),
    ),
    DeviceMotion.addListener(({ rotation }) =>
      listener({ ...rotation, northAxis: 'x', screenRotationDegrees }),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** An event lacks `rotation` until the first reading; `calculateDeviceRotation` drops that sample. */
const addAndroidListener: MotionSensor['addListener'] = (listener) => {
  const subscription = DeviceMotion.addListener(({ rotation, orientation }) =>
    listener({ ...rotation, northAxis: 'y', screenRotationDegrees: orientation }),
  );
  return () => subscription.remove();
};

export function createMotionSensor(): MotionSensor {
  return {
    addListener(listener) {
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      return Platform.OS === 'ios' ? addIosListener(listener) : addAndroidListener(listener);
    },
  };
}
