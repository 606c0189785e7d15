import { formatFixed } from '@tawny/domain/expressions';
import {
  calculateBodyPosition,
  calculateIllumination,
  calculateLocalRotation,
  COMPASS_POINTS,
  convertToHorizontal,
  convertToLocalVector,
} from '@tawny/domain/sky';
import type { Coordinates, HorizontalPosition, SkyPack, Vector } from '@tawny/domain/sky';
import * as quat from 'gl-matrix/quat';
import * as vec3 from 'gl-matrix/vec3';

import type { SkyCamera } from './skyCamera';
import { invertRotation, rotateVector, type Rotation } from '../worlds/rotation';

const TAP_RADIUS = 30;
/** A tap prefers a star that is one magnitude brighter unless it is this many points farther away. */
const TAP_POINTS_PER_MAGNITUDE = 5;
const CONSTELLATION_TAP_MAGNITUDE = 2;

export type SkyObject = SkyPack['constellations'][number] & {
  magnitude?: number;
  colorIndex?: number;
  litFraction?: number;
};

/** The part of the sky that depends on the observer and the time. */
export interface SkySnapshot {
  equatorialToLocal: Rotation;
  bodies: SkyObject[];
}

export interface SkyState {
  camera: SkyCamera;
  snapshot: SkySnapshot;
  selection?: SkyObject;
  isNightMode: boolean;
  labelScale: number;
}

export function convertToEquatorial(localDirection: Vector, equatorialToLocal: Rotation): Vector {
  return rotateVector(localDirection, invertRotation(equatorialToLocal));
}

export function createSnapshot(
  bodies: SkyPack['bodies'],
  observer: Coordinates,
  date: Date,
): SkySnapshot {
  const equatorialToLocal = quat.fromMat3(quat.create(), calculateLocalRotation(observer, date));
  return {
    equatorialToLocal,
    bodies: bodies.map((body) => {
      const localDirection = convertToLocalVector(calculateBodyPosition(body.name, observer, date));
      const direction = convertToEquatorial(localDirection, equatorialToLocal);
      return { ...body, ...calculateIllumination(body.name, date), direction };
    }),
  };
}

export function locateObject({ direction }: SkyObject, snapshot: SkySnapshot): HorizontalPosition {
  return convertToHorizontal(rotateVector(direction, snapshot.equatorialToLocal));
}

export function findTappedObject(
  objects: SkyObject[],
  direction: Vector,
  focalLength: number,
): SkyObject | undefined {
  const measureDistance = (object: SkyObject): number =>
    vec3.distance(object.direction, direction) * focalLength;
  const getScore = (object: SkyObject): number =>
    measureDistance(object) +
    TAP_POINTS_PER_MAGNITUDE * (object.magnitude ?? CONSTELLATION_TAP_MAGNITUDE);
  return objects
    .filter((object) => measureDistance(object) <= TAP_RADIUS)
    .sort((left, right) => getScore(left) - getScore(right))[0];
}

export function getCompassPoint(azimuth: number): string {
  return COMPASS_POINTS[Math.round(azimuth / 45)] ?? 'N';
}

export function describeObject(object: SkyObject, snapshot: SkySnapshot): string {
  const { name, summary, magnitude, litFraction = 1 } = object;
  const { altitude, azimuth } = locateObject(object, snapshot);
  const parts = [summary];
  if (name === 'Moon') {
    parts.push(`${Math.round(100 * litFraction)}% lit`);
  } else if (magnitude !== undefined) {
    parts.push(`magnitude ${formatFixed(magnitude, 1)}`);
  }
  parts.push(
    altitude < 0 ? 'below the horizon' : `${Math.round(altitude)}° up, ${getCompassPoint(azimuth)}`,
  );
  return parts.join(' · ');
}
