import {
  Body,
  HelioVector,
  PlanetOrbitalPeriod,
  RotateVector,
  Rotation_EQJ_ECL,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import type { PlanetName } from './skyPacks';
import type { Vector } from './vectors';

/** In astronomical units from the Sun, in the J2000 ecliptic frame. */
export function calculateHeliocentricPosition(planet: PlanetName, date: Date): Vector {
  const { x, y, z } = RotateVector(Rotation_EQJ_ECL(), HelioVector(Body[planet], date));
  return [x, y, z];
}

export function getOrbitalPeriodDays(planet: PlanetName): number {
  return PlanetOrbitalPeriod(Body[planet]);
}

/** Returns positions at equal time steps around one orbit. */
export function sampleOrbit(planet: PlanetName, sampleCount: number): Vector[] {
  const stepMs = (getOrbitalPeriodDays(planet) * millisecondsInDay) / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) =>
    calculateHeliocentricPosition(planet, new Date(index * stepMs)),
  );
}
