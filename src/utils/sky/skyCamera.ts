import { clampValue, RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { convertToHorizontal, type HorizontalPosition, type Vector } from '@tawny/domain/sky';

import {
  composeRotation,
  multiplyRotations,
  rotateVector,
  type Rotation,
} from '../worlds/rotation';
import type { Stage, StagePoint } from '../worlds/stage';

const MIN_FOCAL_LENGTH = 180;
const MAX_FOCAL_LENGTH = 2400;

export interface SkyCamera extends HorizontalPosition {
  /** Points per radian at the centre of the stereographic projection. */
  focalLength: number;
  /** Replaces `altitude` and `azimuth` while the motion sensor orients the camera. */
  deviceRotation?: Rotation;
  compassCorrectionDegrees: number;
}

/** Faces the equator, where the Sun, Moon and planets are. */
export function createCamera(latitude: number, focalLength: number): SkyCamera {
  return {
    altitude: 28,
    azimuth: latitude >= 0 ? 180 : 0,
    focalLength,
    compassCorrectionDegrees: 0,
  };
}

/** From the camera's frame, which looks along -z, to the local one. */
export function getCameraRotation(camera: SkyCamera): Rotation {
  return camera.deviceRotation
    ? multiplyRotations(
        composeRotation(['z', -camera.compassCorrectionDegrees]),
        camera.deviceRotation,
      )
    : composeRotation(['z', -camera.azimuth], ['x', 90 + camera.altitude]);
}

export function getViewPosition(camera: SkyCamera): HorizontalPosition {
  return convertToHorizontal(rotateVector([0, 0, -1], getCameraRotation(camera)));
}

/** Returns to manual control without changing the view direction. */
export function detachCamera(camera: SkyCamera): SkyCamera {
  return {
    ...camera,
    ...getViewPosition(camera),
    deviceRotation: undefined,
    compassCorrectionDegrees: 0,
  };
}

export function dragCamera(camera: SkyCamera, change: StagePoint): SkyCamera {
  const degreesPerPoint = 1 / camera.focalLength / RADIANS_PER_DEGREE;
  const turnDegrees = -change.x * degreesPerPoint;
  if (camera.deviceRotation) {
    return { ...camera, compassCorrectionDegrees: camera.compassCorrectionDegrees + turnDegrees };
  }
  const altitude = clampValue(camera.altitude + change.y * degreesPerPoint, -89, 89);
  return { ...camera, altitude, azimuth: camera.azimuth + turnDegrees };
}

export function zoomCamera(camera: SkyCamera, factor: number): SkyCamera {
  return {
    ...camera,
    focalLength: clampValue(camera.focalLength * factor, MIN_FOCAL_LENGTH, MAX_FOCAL_LENGTH),
  };
}

/** Returns the local direction that is drawn at `point`. */
export function unprojectPoint(camera: SkyCamera, stage: Stage, point: StagePoint): Vector {
  const x = (point.x - stage.width / 2) / (2 * camera.focalLength);
  const y = (stage.height / 2 - point.y) / (2 * camera.focalLength);
  const scale = 2 / (1 + x * x + y * y);
  return rotateVector([x * scale, y * scale, 1 - scale], getCameraRotation(camera));
}
