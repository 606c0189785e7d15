import type { Hue } from '@tawny/domain/figures';
import { z } from 'zod';

import { booleanSchema, numberSchema, textSchema } from '../../toolkit';
import {
  createLinesSchema,
  createSyntaxError,
  type EdgeStyle,
  type Label,
  parseChain,
  parseLabel,
  splitEntry,
} from '../primitives';
import { type Coordinates, parseCoordinates, sampleGreatCircles } from './coordinates';

/** Blue is left to the sea, and routes start with hues that fills take last. */
const FILL_HUES: Hue[] = ['orange', 'green', 'purple', 'yellow', 'pink', 'teal', 'brown', 'red'];
const ROUTE_HUES: Hue[] = ['red', 'purple', 'teal', 'brown', 'blue', 'pink', 'green', 'yellow'];

const linesSchema = createLinesSchema(0, 14).default([]);

export const mapSchema = z
  .strictObject({
    region: textSchema.optional(),
    projection: z.enum(['auto', 'globe', 'mercator']).default('auto'),
    center: textSchema.optional(),
    graticule: numberSchema.pipe(z.number().min(5).max(90)).optional(),
    borders: booleanSchema.optional(),
    highlight: linesSchema,
    areas: linesSchema,
    seaAreas: linesSchema,
    routes: linesSchema,
    greatCircles: linesSchema,
    places: linesSchema,
    labels: linesSchema,
    parallels: linesSchema,
    meridians: linesSchema,
  })
  .refine(
    ({ projection, center, region }) => (projection === 'globe' ? !region : !center),
    'expected center only with projection globe, and region only without it',
  );

export type MapSource = z.infer<typeof mapSchema>;

export interface LegendEntry {
  title: string;
  hue: Hue;
}

export interface Place {
  label: Label;
  coordinates: Coordinates;
}

export interface Area extends LegendEntry {
  points: Coordinates[];
}

export interface Route extends Area {
  style: EdgeStyle;
}

export interface MapFeatures {
  highlights: (LegendEntry & { countryNames: string[] })[];
  areas: Area[];
  seaAreas: Area[];
  routes: Route[];
  places: Place[];
}

/** Returns a parser of `data: legend title @hue`. Lines with the same title share a hue. */
function createLegendParser(hues: Hue[]): (line: string) => LegendEntry & { data: string } {
  const hueByTitle = new Map<string, Hue>();
  return (line) => {
    const label = parseLabel(line);
    const [data, title] = splitEntry(label.title.replace(/:$/, ''));
    const unusedHue = hues.find((candidate) => ![...hueByTitle.values()].includes(candidate));
    const hue = label.hue ?? hueByTitle.get(title) ?? unusedHue ?? 'grey';
    hueByTitle.set(title, hue);
    return { data, title, hue };
  };
}

/** Parses `Name: position | detail` and `Name | detail: position`. The position may be absent. */
export function parsePositionedLabel(line: string): { label: Label; position: string } {
  const label = parseLabel(line);
  const [title, position] = splitEntry(label.title);
  if (position || !label.detail) {
    return { label: { ...label, title: parseLabel(title).title }, position };
  }
  const [detail, trailingPosition] = splitEntry(label.detail);
  return { label: { ...label, detail }, position: trailingPosition };
}

export function parseMapFeatures(source: MapSource): MapFeatures {
  const places = source.places.map((line): Place => {
    const { label, position } = parsePositionedLabel(line);
    if (!position) throw createSyntaxError('a place such as "Rome: 41.9N 12.5E"', line);
    return { label, coordinates: parseCoordinates(position) };
  });
  const resolvePoint = (text: string): Coordinates =>
    places.find(({ label }) => label.title === text.trim())?.coordinates ?? parseCoordinates(text);
  const parseFill = createLegendParser(FILL_HUES);
  const parseArea = (line: string): Area => {
    const { data, ...entry } = parseFill(line);
    const vertices = data.split(';');
    if (vertices.length < 3)
      throw createSyntaxError('an area of at least 3 points separated by ";"', line);
    return { ...entry, points: vertices.map(resolvePoint) };
  };
  const parseRouteLegend = createLegendParser(ROUTE_HUES);
  const parseRoute = (line: string): Route => {
    const { data, ...entry } = parseRouteLegend(line);
    const { operands, connectors } = parseChain(data);
    const style = connectors.at(-1);
    if (!style) throw createSyntaxError('a route such as "Rome -> 36N 15E -> Alexandria"', data);
    return { ...entry, style, points: operands.map(resolvePoint) };
  };

  return {
    places,
    highlights: source.highlight
      .map(parseFill)
      .map(({ data, ...entry }) => ({ ...entry, countryNames: data.split(/\s*[,;]\s*/) })),
    areas: source.areas.map(parseArea),
    seaAreas: source.seaAreas.map(parseArea),
    routes: [
      ...source.routes.map(parseRoute),
      ...source.greatCircles
        .map(parseRoute)
        .map((route) => ({ ...route, points: sampleGreatCircles(route.points) })),
    ],
  };
}
