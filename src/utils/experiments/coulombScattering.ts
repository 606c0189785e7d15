import type { Point } from '@tawny/domain/figures';
import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { createFractionSource } from '@tawny/domain/random';

/** The charges of an alpha particle and a gold nucleus, times e² / 4πε₀ in MeV·fm. */
const COUPLING_MEV_FM = 2 * 79 * 1.44;
/** For gold foil 1 µm thick. */
const NUCLEI_PER_SQUARE_FM = 5.9e-8;
/** A larger impact parameter deflects by less than 11° at 4 MeV, and is not sampled. */
const MAX_IMPACT_FM = 300;
const FIRED_COUNT = 1e6;
/** The step length as a fraction of the distance from the nucleus. */
const RELATIVE_STEP = 0.04;

/** Returns the deflections in degrees of those of a million particles that pass near a nucleus. */
export function sampleDeflections(energyMev: number, seed: number): number[] {
  const drawFraction = createFractionSource(seed);
  const length = Math.round(FIRED_COUNT * NUCLEI_PER_SQUARE_FM * Math.PI * MAX_IMPACT_FM ** 2);
  return Array.from({ length }, () => {
    const impactFm = MAX_IMPACT_FM * Math.sqrt(drawFraction());
    return (2 * Math.atan2(COUPLING_MEV_FM, 2 * energyMev * impactFm)) / RADIANS_PER_DEGREE;
  });
}

/** Integrates a path past a nucleus at the origin, from `rangeFm` away. The initial speed is 1. */
export function tracePath(impactFm: number, energyMev: number, rangeFm: number): Point[] {
  const path: Point[] = [];
  const velocity = { x: 1, y: 0 };
  let x = -rangeFm;
  let y = impactFm;
  while (Math.hypot(x, y) <= Math.hypot(rangeFm, impactFm)) {
    path.push({ x, y });
    const halfStep = (RELATIVE_STEP * Math.hypot(x, y)) / 2;
    x += velocity.x * halfStep;
    y += velocity.y * halfStep;
    const impulsePerFm = (halfStep * COUPLING_MEV_FM) / (energyMev * Math.hypot(x, y) ** 3);
    velocity.x += impulsePerFm * x;
    velocity.y += impulsePerFm * y;
    x += velocity.x * halfStep;
    y += velocity.y * halfStep;
  }
  return path;
}
