export interface MotionSample {
  /** Yaw from magnetic north, pitch and roll, in radians. */
  alpha: number;
  beta: number;
  gamma: number;
  /** The device axis that points north at zero yaw: x on iOS, y on Android. */
  northAxis: 'x' | 'y';
  /** How far the device is turned anticlockwise for the interface to be upright. */
  screenRotationDegrees: number;
}
