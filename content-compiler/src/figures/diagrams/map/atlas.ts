import { createRequire } from 'node:module';

import { geoArea } from 'd3-geo';
import type { Feature, MultiLineString, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { findCloseMatches } from '../../../icons';
import { SourceError } from '../../../sources/SourceError';

const require = createRequire(import.meta.url);

/** The Natural Earth scale: 1:110 million or 1:50 million. */
export type Resolution = '110m' | '50m';

type WorldTopology = Topology<{
  countries: GeometryCollection<{ name: string }>;
  land: GeometryCollection;
}>;

interface Atlas {
  land: Polygon[];
  borders: MultiLineString;
  countries: Map<string, Polygon[]>;
}

/** Usual names, mapped to the abbreviated or older names in the data set. */
const COUNTRY_ALIASES = new Map([
  ['antigua-and-barbuda', 'antigua-and-barb'],
  ['bosnia-and-herzegovina', 'bosnia-and-herz'],
  ['britain', 'united-kingdom'],
  ['cape-verde', 'cabo-verde'],
  ['central-african-republic', 'central-african-rep'],
  ['czech-republic', 'czechia'],
  ['democratic-republic-of-the-congo', 'dem-rep-congo'],
  ['dominican-republic', 'dominican-rep'],
  ['dr-congo', 'dem-rep-congo'],
  ['east-timor', 'timor-leste'],
  ['equatorial-guinea', 'eq-guinea'],
  ['falkland-islands', 'falkland-is'],
  ['faroe-islands', 'faeroe-is'],
  ['french-polynesia', 'fr-polynesia'],
  ['ivory-coast', 'cote-d-ivoire'],
  ['marshall-islands', 'marshall-is'],
  ['north-macedonia', 'macedonia'],
  ['republic-of-the-congo', 'congo'],
  ['solomon-islands', 'solomon-is'],
  ['south-sudan', 's-sudan'],
  ['turkiye', 'turkey'],
  ['uae', 'united-arab-emirates'],
  ['uk', 'united-kingdom'],
  ['united-states', 'united-states-of-america'],
  ['us', 'united-states-of-america'],
  ['usa', 'united-states-of-america'],
  ['western-sahara', 'w-sahara'],
]);

const atlases: Partial<Record<Resolution, Atlas>> = {};

function createCountryKey(name: string): string {
  const words =
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return words.join('-').replace(/^the-/, '');
}

function listPolygons({ geometry }: Feature): Polygon[] {
  if (geometry.type === 'MultiPolygon')
    return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
  return geometry.type === 'Polygon' ? [geometry] : [];
}

function readAtlas(resolution: Resolution): Atlas {
  const topology: WorldTopology = require(`world-atlas/countries-${resolution}.json`);
  const { land, countries } = topology.objects;
  return {
    land: feature(topology, land).features.flatMap(listPolygons),
    borders: mesh(topology, countries, (first, second) => first !== second),
    countries: new Map(
      feature(topology, countries).features.map((country) => [
        createCountryKey(country.properties.name),
        listPolygons(country),
      ]),
    ),
  };
}

export function loadAtlas(resolution: Resolution): Atlas {
  return (atlases[resolution] ??= readAtlas(resolution));
}

export function findCountry(name: string, resolution: Resolution): Polygon[] {
  const typedKey = createCountryKey(name);
  const key = COUNTRY_ALIASES.get(typedKey) ?? typedKey;
  // The coarse data set omits small countries.
  const polygons = loadAtlas(resolution).countries.get(key) ?? loadAtlas('50m').countries.get(key);
  if (!polygons) {
    const keys = [...loadAtlas('50m').countries.keys(), ...COUNTRY_ALIASES.keys()];
    throw new SourceError(
      `unknown country "${name}"; close matches: ${findCloseMatches(key, keys, 3).join(', ')}`,
    );
  }
  return polygons;
}

/** Overseas territories would pull a country's centroid and bounds away from its mainland. */
export function findMainland(name: string): Polygon {
  return findCountry(name, '110m').reduce((largest, polygon) =>
    geoArea(polygon) > geoArea(largest) ? polygon : largest,
  );
}
