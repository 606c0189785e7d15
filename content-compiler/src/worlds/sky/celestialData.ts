import { createRequire } from 'node:module';

import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { type SkyPack, type Vector } from '@tawny/domain/sky';
import type { Feature, Geometry, MultiLineString, Point, Position } from 'geojson';

const require = createRequire(import.meta.url);

/** The upper B−V limit of each colour. */
const STAR_COLORS = {
  'Blue-white': -0.02,
  White: 0.3,
  'Yellow-white': 0.58,
  Yellow: 0.95,
  Orange: 1.56,
};

interface StarName {
  name: string;
  desig: string;
  /** The constellation's abbreviation. */
  c: string;
}

export function readFeatures<Shape extends Geometry, Properties = unknown>(
  name: string,
): Feature<Shape, Properties>[] {
  return require(`d3-celestial/data/${name}.json`).features;
}

function readConstellationFeatures(): Feature<Point, { name: string; gen: string }>[] {
  const features = readFeatures<Point, { name: string; gen: string }>('constellations');
  // The data lists the head and the tail of Serpens separately.
  return features
    .filter(({ properties }) => properties.name !== 'Serpens Cauda')
    .map((feature) => ({
      ...feature,
      properties: {
        ...feature.properties,
        name: feature.properties.name.replace(' Caput', '').replace('Austrina', 'Australis'),
      },
    }));
}

function convertToDirection([rightAscension = 0, declination = 0]: Position): Vector {
  const longitude = rightAscension * RADIANS_PER_DEGREE;
  const latitude = declination * RADIANS_PER_DEGREE;
  const roundComponent = (value: number): number => Number(value.toFixed(5));
  return [
    roundComponent(Math.cos(latitude) * Math.cos(longitude)),
    roundComponent(Math.cos(latitude) * Math.sin(longitude)),
    roundComponent(Math.sin(latitude)),
  ];
}

export function readStars(): SkyPack['stars'] {
  const namesById: Record<string, StarName> = require('d3-celestial/data/starnames.json');
  const constellations = new Map(
    readConstellationFeatures().map(({ id, properties }) => [id, properties]),
  );
  return readFeatures<Point, { mag: number; bv: string }>('stars.6')
    .map(({ id, properties, geometry }) => {
      const names = namesById[String(id)];
      const constellation = constellations.get(names?.c);
      const isBayerOrFlamsteed =
        names && constellation && /^[\p{Script=Greek}\d]/u.test(names.desig);
      const colorIndex = Number(Number(properties.bv).toFixed(2));
      const color =
        Object.entries(STAR_COLORS).find(([, limit]) => colorIndex <= limit)?.[0] ?? 'Red';
      return {
        name:
          names?.name || (isBayerOrFlamsteed ? `${names.desig} ${constellation.gen}` : `HIP ${id}`),
        summary: constellation ? `${color} star in ${constellation.name}` : `${color} star`,
        direction: convertToDirection(geometry.coordinates),
        magnitude: properties.mag,
        colorIndex,
      };
    })
    .sort((left, right) => left.magnitude - right.magnitude);
}

export function readConstellations(): SkyPack['constellations'] {
  return readConstellationFeatures().map(({ properties, geometry }) => ({
    name: properties.name,
    summary: 'Constellation',
    direction: convertToDirection(geometry.coordinates),
  }));
}

export function readLineSegments(): SkyPack['lineSegments'] {
  return readFeatures<MultiLineString>('constellations.lines')
    .flatMap(({ geometry }) => geometry.coordinates)
    .flatMap((line) => {
      const directions = line.map(convertToDirection);
      return directions
        .slice(1)
        .map((end, index): [Vector, Vector] => [directions[index] ?? end, end]);
    });
}
