import { Body, Equator, Horizon, Illumination, Observer, Rotation_EQJ_HOR } from 'astronomy-engine';

import type { BodyName } from './skyPacks';
import type { HorizontalPosition } from './vectors';

/** In degrees, positive to the north and east. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The topocentric position, without refraction. */
export function calculateBodyPosition(
  body: BodyName,
  { latitude, longitude }: Coordinates,
  date: Date,
): HorizontalPosition {
  if (!(Math.abs(latitude) <= 90) || !Number.isFinite(longitude + date.getTime())) {
    throw new RangeError(
      `expected a latitude from -90 to 90, a finite longitude and a valid date, received ${latitude}, ${longitude} and ${date}`,
    );
  }
  const observer = new Observer(latitude, longitude, 0);
  const { ra, dec } = Equator(Body[body], date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec);
  return { altitude, azimuth };
}

export function calculateIllumination(
  body: BodyName,
  date: Date,
): { magnitude: number; litFraction: number } {
  const { mag, phase_fraction } = Illumination(Body[body], date);
  return { magnitude: mag, litFraction: phase_fraction };
}

/** The column-major rotation from the J2000 equatorial frame to the local one, with precession. */
export function calculateLocalRotation({ latitude, longitude }: Coordinates, date: Date): number[] {
  const { rot: columns } = Rotation_EQJ_HOR(date, new Observer(latitude, longitude, 0));
  return columns.flatMap(([north = 0, west = 0, up = 0]) => [-west, north, up]);
}
