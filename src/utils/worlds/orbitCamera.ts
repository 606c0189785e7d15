import { clampValue } from '@tawny/domain/math';

import { composeRotation, type Rotation } from './rotation';
import type { StagePoint } from './stage';

const MIN_ZOOM = 0.8;

/** A camera that looks at the origin from above a latitude and a longitude, in degrees. */
export interface OrbitCamera {
  latitude: number;
  longitude: number;
  zoom: number;
}

/** From the camera's frame to one with y towards latitude 90 and z towards longitude 0. */
export function getOrbitRotation({ latitude, longitude }: OrbitCamera): Rotation {
  return composeRotation(['y', longitude], ['x', -latitude]);
}

export function dragOrbit<Camera extends OrbitCamera>(
  camera: Camera,
  change: StagePoint,
  degreesPerPoint = 0.35,
): Camera {
  return {
    ...camera,
    latitude: clampValue(camera.latitude + change.y * degreesPerPoint, -90, 90),
    longitude: camera.longitude - change.x * degreesPerPoint,
  };
}

export function zoomOrbit<Camera extends OrbitCamera>(
  camera: Camera,
  factor: number,
  maxZoom = 3,
): Camera {
  return { ...camera, zoom: clampValue(camera.zoom * factor, MIN_ZOOM, maxZoom) };
}
