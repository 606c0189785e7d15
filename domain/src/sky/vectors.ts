import { RADIANS_PER_DEGREE } from '../math';

export type Vector = [number, number, number];

/** In degrees. The azimuth runs clockwise from true north. */
export interface HorizontalPosition {
  altitude: number;
  azimuth: number;
}

/** Returns a unit vector in the local frame, whose axes point east, north and up. */
export function convertToLocalVector({ altitude, azimuth }: HorizontalPosition): Vector {
  const horizontalLength = Math.cos(altitude * RADIANS_PER_DEGREE);
  return [
    horizontalLength * Math.sin(azimuth * RADIANS_PER_DEGREE),
    horizontalLength * Math.cos(azimuth * RADIANS_PER_DEGREE),
    Math.sin(altitude * RADIANS_PER_DEGREE),
  ];
}

export function convertToHorizontal([east, north, up]: Vector): HorizontalPosition {
  return {
    altitude: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
    azimuth: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
  };
}
