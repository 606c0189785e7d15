import {
  calculateHeliocentricPosition,
  getOrbitalPeriodDays,
  type PlanetName,
} from '@tawny/domain/sky';
import { daysInYear } from 'date-fns/constants';
import * as vec3 from 'gl-matrix/vec3';

import { formatLength } from '../worlds/formatLength';
import { formatRounded } from '../worlds/formatRounded';

const ASTRONOMICAL_UNIT_METERS = 149_597_870_700;

interface PlanetDescription {
  period: string;
  /** By label. */
  distances: Record<string, string>;
}

export function describePlanet(name: PlanetName, date: Date): PlanetDescription {
  const position = calculateHeliocentricPosition(name, date);
  const earthDistance = vec3.distance(position, calculateHeliocentricPosition('Earth', date));
  const periodDays = getOrbitalPeriodDays(name);
  return {
    distances: {
      'To the Sun': formatLength(Math.hypot(...position) * ASTRONOMICAL_UNIT_METERS),
      ...(name !== 'Earth' && {
        'To Earth': formatLength(earthDistance * ASTRONOMICAL_UNIT_METERS),
      }),
    },
    period:
      periodDays < 2 * daysInYear
        ? `${formatRounded(periodDays)} days`
        : `${formatRounded(periodDays / daysInYear)} years`,
  };
}
