import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import * as quat from 'gl-matrix/quat';

import type { MotionSample } from './motionSample';
import { composeRotation, type Rotation } from '../worlds/rotation';

const SMOOTHING_SECONDS = 0.1;

/** Returns the rotation from the screen's frame to the local one, or undefined for a bad sample. */
export function calculateDeviceRotation(
  sample: MotionSample,
  declinationDegrees: number,
): Rotation | undefined {
  const { alpha, beta, gamma, northAxis, screenRotationDegrees } = sample;
  if (!Number.isFinite(alpha + beta + gamma)) {
    return undefined;
  }
  return composeRotation(
    ['z', alpha / RADIANS_PER_DEGREE - declinationDegrees + (northAxis === 'x' ? 90 : 0)],
    ['x', beta / RADIANS_PER_DEGREE],
    ['y', gamma / RADIANS_PER_DEGREE],
    ['z', -screenRotationDegrees],
  );
}

/** Interpolates quaternions, because angles jump at north and at the zenith. */
export function smoothRotation(
  current: Rotation,
  target: Rotation,
  elapsedSeconds: number,
): Rotation {
  const fraction = 1 - Math.exp(-elapsedSeconds / SMOOTHING_SECONDS);
  const rotation = quat.slerp(quat.create(), current, target, fraction);
  return quat.normalize(rotation, rotation);
}
