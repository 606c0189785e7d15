import { FIGURE_WIDTH, type Point } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import {
  geoAzimuthalEqualArea,
  geoDistance,
  geoMercator,
  geoNaturalEarth1,
  geoOrthographic,
  geoPath,
  type GeoProjection,
} from 'd3-geo';
import type { MultiPoint } from 'geojson';

import { type Box, CENTER_X, MARGIN } from '../primitives';
import type { Resolution } from './atlas';
import type { Coordinates, Region } from './coordinates';

const MIN_HEIGHT = 148;
const MAX_HEIGHT = 330;
const MAX_AZIMUTHAL_SPAN_DEGREES = 130;
/** In px per radian. Below it, the detail of the fine data set is smaller than a pixel. */
const MIN_FINE_SCALE = 260;
const GLOBE_HEIGHT = 260;
/** Mercator places the poles at infinity. */
const MAX_MERCATOR_LATITUDE = 84;
const GRID_RATIOS = [0, 0.25, 0.5, 0.75, 1];

export interface Viewport {
  frame: Box;
  projection: GeoProjection;
  resolution: Resolution;
  /** Defined only for a globe. */
  globeCenter?: Coordinates;
}

function createProjection({ west, south, east, north }: Region): GeoProjection {
  const longitude = (west + east) / 2;
  const latitude = (south + north) / 2;
  if (east - west <= MAX_AZIMUTHAL_SPAN_DEGREES)
    return geoAzimuthalEqualArea().rotate([-longitude, -latitude]).clipAngle(120);
  const isPolar = (north === 90 && south > 0) || (south === -90 && north < 0);
  return isPolar
    ? geoAzimuthalEqualArea()
        .rotate([0, -90 * Math.sign(latitude)])
        .clipAngle(120)
    : geoNaturalEarth1().rotate([-longitude, 0]);
}

export function createGlobeViewport([longitude, latitude]: Coordinates): Viewport {
  const frame = { x: CENTER_X, y: GLOBE_HEIGHT / 2, width: FIGURE_WIDTH, height: GLOBE_HEIGHT };
  const projection = geoOrthographic()
    .rotate([-longitude, -latitude])
    .precision(0)
    .scale(GLOBE_HEIGHT / 2 - MARGIN)
    .translate([frame.x, frame.y]);
  return { frame, projection, resolution: '110m', globeCenter: [longitude, latitude] };
}

export function createMercatorViewport({ west, south, east, north }: Region): Viewport {
  return createViewport(
    {
      west,
      east,
      south: Math.max(south, -MAX_MERCATOR_LATITUDE),
      north: Math.min(north, MAX_MERCATOR_LATITUDE),
    },
    geoMercator().rotate([-(west + east) / 2, 0]),
  );
}

export function createViewport(region: Region, projection = createProjection(region)): Viewport {
  const { west, south, east, north } = region;
  const grid: MultiPoint = {
    type: 'MultiPoint',
    coordinates: GRID_RATIOS.flatMap((ratioX) =>
      GRID_RATIOS.map((ratioY) => [
        west + (east - west) * ratioX,
        south + (north - south) * ratioY,
      ]),
    ),
  };
  // Without resampling, a route keeps only its waypoints and can be smoothed through them.
  projection.precision(0).fitWidth(FIGURE_WIDTH, grid);
  const [, [, fittedHeight]] = geoPath(projection).bounds(grid);
  const height = Math.round(clampValue(fittedHeight, MIN_HEIGHT, MAX_HEIGHT));
  projection.fitSize([FIGURE_WIDTH, height], grid).clipExtent([
    [0, 0],
    [FIGURE_WIDTH, height],
  ]);
  return {
    frame: { x: CENTER_X, y: height / 2, width: FIGURE_WIDTH, height },
    projection,
    resolution: projection.scale() < MIN_FINE_SCALE ? '110m' : '50m',
  };
}

/** A point on the far side of a globe has NaN coordinates, and so lies outside the frame. */
export function projectPoint(
  { projection, globeCenter }: Viewport,
  coordinates: Coordinates,
): Point {
  if (globeCenter && geoDistance(globeCenter, coordinates) > Math.PI / 2) return { x: NaN, y: NaN };
  const [x, y] = projection(coordinates) ?? [NaN, NaN];
  return { x, y };
}
