import { formatPolyline } from '@tawny/domain/figures';
import { calculateHeliocentricPosition, sampleOrbit, type Vector } from '@tawny/domain/sky';
import type { Planet } from '@tawny/domain/space';

import { getOrbitRotation, type OrbitCamera } from '../worlds/orbitCamera';
import { invertRotation, rotateVector } from '../worlds/rotation';
import type { StagePoint } from '../worlds/stage';

export const MIN_YEAR = 1700;
export const MAX_YEAR = 2300;
export const MAX_ORRERY_ZOOM = 40;

const ORBIT_SAMPLE_COUNT = 72;
/** With even spacing, the first orbit's radius as a multiple of the gap between orbits. */
const FIRST_ORBIT_RADIUS = 1.6;
/** Within this fraction of the model's radius, a planet counts as level with the Sun. */
const SUN_LEVEL_TOLERANCE = 0.1;

export interface OrreryView extends OrbitCamera {
  isTrueScale: boolean;
}

export interface OrreryState {
  timeMs: number;
  view: OrreryView;
}

/** Positions are in points from the Sun. */
interface OrreryModel {
  locatePlanets(state: OrreryState): StagePoint[];
  formatOrbits(view: OrreryView): string;
}

/** Even spacing scales each orbit as a whole, which preserves its shape and all directions. */
function createProjection(
  planets: Planet[],
  planet: Planet,
  view: OrreryView,
  radius: number,
): (position: Vector) => StagePoint {
  const maxAxis = Math.max(...planets.map(({ semiMajorAxis }) => semiMajorAxis));
  const evenFraction =
    (planets.indexOf(planet) + FIRST_ORBIT_RADIUS) / (planets.length - 1 + FIRST_ORBIT_RADIUS);
  const scale =
    radius * view.zoom * (view.isTrueScale ? 1 / maxAxis : evenFraction / planet.semiMajorAxis);
  const worldToCamera = invertRotation(getOrbitRotation(view));
  return ([x, y, north]) => {
    const [right, up] = rotateVector([y, north, x], worldToCamera);
    return { x: right * scale, y: -up * scale };
  };
}

function locatePlanet(
  planets: Planet[],
  planet: Planet,
  { timeMs, view }: OrreryState,
  radius: number,
): StagePoint {
  const projectPosition = createProjection(planets, planet, view, radius);
  return projectPosition(calculateHeliocentricPosition(planet.name, new Date(timeMs)));
}

export function isPlanetBelowSun(planets: Planet[], planet: Planet, state: OrreryState): boolean {
  return locatePlanet(planets, planet, state, 1).y > SUN_LEVEL_TOLERANCE;
}

/** `radius` is that of the outermost orbit at a zoom of 1, in points. */
export function createOrreryModel(planets: Planet[], radius: number): OrreryModel {
  const orbits = planets.map((planet) => ({
    planet,
    samples: sampleOrbit(planet.name, ORBIT_SAMPLE_COUNT),
  }));
  return {
    locatePlanets: (state) => planets.map((planet) => locatePlanet(planets, planet, state, radius)),
    formatOrbits: (view) =>
      orbits
        .map(
          ({ planet, samples }) =>
            `${formatPolyline(samples.map(createProjection(planets, planet, view, radius)))}Z`,
        )
        .join(''),
  };
}
