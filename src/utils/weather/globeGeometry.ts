import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import {
  calculateBodyPosition,
  convertToLocalVector,
  type Coordinates,
  type Vector,
} from '@tawny/domain/sky';

import { getOrbitRotation, type OrbitCamera } from '../worlds/orbitCamera';
import { rotateVector } from '../worlds/rotation';
import type { Stage, StagePoint } from '../worlds/stage';

export function getGlobeRadius({ zoom }: OrbitCamera, stage: Stage): number {
  return 0.46 * zoom * Math.min(stage.width, stage.height - stage.topInset);
}

export function convertToGlobeVector(position: Coordinates): Vector {
  return rotateVector([0, 0, 1], getOrbitRotation({ ...position, zoom: 1 }));
}

/** At latitude 0 and longitude 0, east, north and up are the globe's own axes. */
export function calculateSunVector(date: Date): Vector {
  return convertToLocalVector(calculateBodyPosition('Sun', { latitude: 0, longitude: 0 }, date));
}

/** Returns undefined for a point beside the globe. */
export function findCoordinatesAt(
  camera: OrbitCamera,
  stage: Stage,
  point: StagePoint,
): Coordinates | undefined {
  const radius = getGlobeRadius(camera, stage);
  const right = (point.x - stage.width / 2) / radius;
  const up = (stage.height / 2 - point.y) / radius;
  const squaredDepth = 1 - right * right - up * up;
  if (squaredDepth < 0) {
    return undefined;
  }
  const [x, y, z] = rotateVector([right, up, Math.sqrt(squaredDepth)], getOrbitRotation(camera));
  return {
    latitude: Math.atan2(y, Math.hypot(x, z)) / RADIANS_PER_DEGREE,
    longitude: Math.atan2(x, z) / RADIANS_PER_DEGREE,
  };
}
