import { geoDistance, geoInterpolate } from 'd3-geo';

import { createSyntaxError } from '../primitives';

export type Coordinates = [longitude: number, latitude: number];

/** In degrees. `east` exceeds 180 for a region that crosses the antimeridian. */
export interface Region {
  west: number;
  south: number;
  east: number;
  north: number;
}

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?)°? ?([NS])?[, ]+(-?\d+(?:\.\d+)?)°? ?([EW])?$/i;
const MIN_PADDING_DEGREES = 3;
const PADDING_RATIO = 0.16;
const SAMPLE_SPACING_RADIANS = 0.25;

const NAMED_REGIONS = new Map([
  ['world', '58S 180W to 84N 180E'],
  ['africa', '36S 20W to 38N 53E'],
  ['antarctic', '90S 180W to 60S 180E'],
  ['arctic', '58N 180W to 90N 180E'],
  ['asia', '5S 45E to 62N 135E'],
  ['atlantic', '35S 90W to 60N 20E'],
  ['british isles', '49.5N 11W to 60N 3E'],
  ['central america', '6N 108W to 28N 59W'],
  ['east asia', '18N 95E to 50N 143E'],
  ['europe', '35N 10W to 70N 38E'],
  ['mediterranean', '28N 8W to 48N 38E'],
  ['middle east', '12N 27E to 42N 62E'],
  ['north america', '10N 135W to 74N 62W'],
  ['oceania', '47S 112E to 0N 180E'],
  ['pacific', '55S 110E to 62N 65W'],
  ['south america', '56S 83W to 13N 33W'],
  ['south asia', '5N 62E to 37N 97E'],
  ['southeast asia', '11S 92E to 24N 141E'],
]);

/** Parses `41.9N 12.5E` or the signed form `41.9, 12.5`, latitude first. */
export function parseCoordinates(source: string): Coordinates {
  const match = COORDINATES_PATTERN.exec(source.trim().toUpperCase().replaceAll('−', '-')) ?? [];
  const latitude = match[2] === 'S' ? -Math.abs(Number(match[1])) : Number(match[1]);
  const longitude = match[4] === 'W' ? -Math.abs(Number(match[3])) : Number(match[3]);
  if (Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180) return [longitude, latitude];
  throw createSyntaxError('coordinates such as "41.9N 12.5E", latitude first', source);
}

/** Adds points along the shortest path between consecutive `waypoints`. */
export function sampleGreatCircles(waypoints: Coordinates[]): Coordinates[] {
  return waypoints.flatMap((start, index) => {
    const end = waypoints[index + 1];
    if (!end) return [start];
    const interpolatePoint = geoInterpolate(start, end);
    const length = Math.ceil(geoDistance(start, end) / SAMPLE_SPACING_RADIANS);
    return Array.from({ length }, (_, sampleIndex) => interpolatePoint(sampleIndex / length));
  });
}

export function parseRegion(source: string): Region {
  const name = source.toLowerCase().replaceAll('-', ' ').replace('south east', 'southeast');
  const [southWest, northEast] = (NAMED_REGIONS.get(name) ?? source).split(' to ');
  if (southWest && northEast) {
    const [west, south] = parseCoordinates(southWest);
    const [east, north] = parseCoordinates(northEast);
    if (south < north) return { west, south, north, east: east > west ? east : east + 360 };
  }
  const names = [...NAMED_REGIONS.keys()].join(', ');
  throw createSyntaxError(
    `a region from south-west to north-east, such as "30N 10W to 50N 40E", or one of ${names}`,
    source,
  );
}

/** Returns the padded region around `points`, which leaves out the widest gap in longitude. */
export function getBoundingRegion(points: Coordinates[]): Region {
  const longitudes = points.map(([longitude]) => longitude).sort((first, second) => first - second);
  const latitudes = points.map(([, latitude]) => latitude);
  const [range] = longitudes
    .map((west, index) => ({
      west,
      span: (longitudes.at(index - 1) ?? west) - west + (index > 0 ? 360 : 0),
    }))
    .sort((first, second) => first.span - second.span);
  if (!range || range.span * (1 + 2 * PADDING_RATIO) > 300) return parseRegion('world');

  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const padding = Math.max(MIN_PADDING_DEGREES, range.span * PADDING_RATIO);
  const latitudePadding = Math.max(MIN_PADDING_DEGREES, (north - south) * PADDING_RATIO);
  return {
    west: range.west - padding,
    east: range.west + range.span + padding,
    south: Math.max(-89, south - latitudePadding),
    north: Math.min(89, north + latitudePadding),
  };
}
