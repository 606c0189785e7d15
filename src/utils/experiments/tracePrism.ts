import type { Point } from '@tawny/domain/figures';
import { RADIANS_PER_DEGREE } from '@tawny/domain/math';

import { movePoint } from './geometry';

const APEX_DEGREES = 60;
/** Sellmeier coefficients of N-SF11 dense flint glass: strength, and squared resonance in µm². */
const SELLMEIER_TERMS = [
  [1.73759695, 0.013188707],
  [0.313747346, 0.0623068142],
  [1.89878101, 155.23629],
] as const;

/** An equilateral prism, positioned by a ray that meets the middle of a face. Angles are in degrees. */
export interface Prism {
  entry: Point;
  heading: number;
  incidence: number;
  sideLength: number;
}

interface TracedRay {
  exit: Point;
  heading: number;
}

function getRefractiveIndex(wavelengthNm: number): number {
  const squaredMicrometers = (wavelengthNm / 1000) ** 2;
  return Math.sqrt(
    SELLMEIER_TERMS.reduce(
      (sum, [strength, resonance]) =>
        sum + (strength * squaredMicrometers) / (squaredMicrometers - resonance),
      1,
    ),
  );
}

export function getPrismCorners({
  entry,
  heading,
  incidence,
  sideLength,
}: Prism): [Point, Point, Point] {
  const faceHeading = heading + incidence + 90;
  const apex = movePoint(entry, faceHeading, -sideLength / 2);
  return [
    apex,
    movePoint(apex, faceHeading, sideLength),
    movePoint(apex, faceHeading - APEX_DEGREES, sideLength),
  ];
}

/** Applies Snell's law at both faces. */
export function tracePrism(
  { entry, heading, incidence, sideLength }: Prism,
  wavelengthNm: number,
): TracedRay {
  const refractiveIndex = getRefractiveIndex(wavelengthNm);
  const apex = APEX_DEGREES * RADIANS_PER_DEGREE;
  const refraction = Math.asin(Math.sin(incidence * RADIANS_PER_DEGREE) / refractiveIndex);
  const emergence = Math.asin(refractiveIndex * Math.sin(apex - refraction));
  const pathLength = ((sideLength / 2) * Math.sin(apex)) / Math.cos(apex - refraction);
  return {
    exit: movePoint(entry, heading + incidence - refraction / RADIANS_PER_DEGREE, pathLength),
    heading: heading + incidence + emergence / RADIANS_PER_DEGREE - APEX_DEGREES,
  };
}
