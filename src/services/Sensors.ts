import type { Coordinates } from '@tawny/domain/sky';

import type { MotionSample } from '../utils/sky/motionSample';

export interface LocationSensor {
  /** Shows the system's prompt if it is undecided. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Can reject, and can stay pending while there is no fix. */
  getPosition(): Promise<Coordinates>;
}

export interface MotionSensor {
  /** Returns the function that stops the sensor. A device without one never calls `listener`. */
  addListener(listener: (sample: MotionSample) => void): () => void;
}
