import type { Coordinates } from '@tawny/domain/sky';

import type { LocationSensor, MotionSensor } from '../src/services/Sensors';
import type { MotionSample } from '../src/utils/sky/motionSample';

interface FakeMotionSensor extends MotionSensor {
  listeners: Set<(sample: MotionSample) => void>;
}

/** Without a `position`, a request for one stays pending. */
export function createFakeLocationSensor({
  isGranted = false,
  position,
}: { isGranted?: boolean; position?: Coordinates } = {}): LocationSensor {
  return {
    requestPermission: async () => isGranted,
    getPosition: () => new Promise((resolve) => position && resolve(position)),
  };
}

/** Behaves as a device without the sensor until a test calls its `listeners`. */
export function createFakeMotionSensor(): FakeMotionSensor {
  const listeners: FakeMotionSensor['listeners'] = new Set();
  return {
    listeners,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
