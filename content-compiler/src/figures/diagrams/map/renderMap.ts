import {
  getDistance,
  getShade,
  movePoint,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';
import { geoCentroid, geoDistance, geoPath } from 'd3-geo';
import { curveCatmullRom } from 'd3-shape';

import type { FigureLayout } from '../../toolkit';
import { containsPoint, drawDot, drawEdge } from '../primitives';
import { findCountry, findMainland } from './atlas';
import { type Coordinates, getBoundingRegion, parseCoordinates, parseRegion } from './coordinates';
import { drawBaseMap, drawFrameMask } from './drawBaseMap';
import { drawGraticule, drawMeridian, drawParallel } from './drawGridLines';
import { drawLegend } from './drawLegend';
import { drawMapLabels, type MapLabel } from './drawMapLabels';
import {
  type MapFeatures,
  type MapSource,
  parseMapFeatures,
  parsePositionedLabel,
  type Place,
  type Route,
} from './mapSource';
import { projectPaths } from './projectPaths';
import {
  createGlobeViewport,
  createMercatorViewport,
  createViewport,
  projectPoint,
  type Viewport,
} from './viewport';

const ROUTE_SAMPLE_SPACING = 4;
const ARROWHEAD_GAP = 4;
const MIN_VISIBLE_AREA = 14;
const MAX_TERRITORY_DISTANCE_RADIANS = 0.45;

function listCountryPoints(name: string): Coordinates[] {
  const centroid = geoCentroid(findMainland(name));
  return findCountry(name, '110m')
    .filter(
      (polygon) => geoDistance(geoCentroid(polygon), centroid) < MAX_TERRITORY_DISTANCE_RADIANS,
    )
    .flatMap(({ coordinates }) => coordinates.flat())
    .map(([longitude = 0, latitude = 0]) => [longitude, latitude]);
}

function listFeaturePoints({
  places,
  routes,
  areas,
  seaAreas,
  highlights,
}: MapFeatures): Coordinates[] {
  return [
    ...places.map(({ coordinates }) => coordinates),
    ...[...routes, ...areas, ...seaAreas].flatMap(({ points }) => points),
    ...highlights.flatMap(({ countryNames }) => countryNames.flatMap(listCountryPoints)),
  ];
}

function drawSmallCountries(viewport: Viewport, { highlights }: MapFeatures): SvgElement[] {
  return highlights.flatMap(({ countryNames, hue }) =>
    countryNames
      .map(findMainland)
      .filter((mainland) => geoPath(viewport.projection).area(mainland) < MIN_VISIBLE_AREA)
      .map((mainland) => projectPoint(viewport, geoCentroid(mainland)))
      .filter((point) => containsPoint(viewport.frame, point))
      .map((point) => drawDot(point, 3.5, getShade(hue, 'mid'))),
  );
}

function samplePolyline(points: Point[]): Point[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const length = Math.ceil(getDistance(point, next) / ROUTE_SAMPLE_SPACING);
    return Array.from({ length }, (_, sampleIndex) =>
      movePoint(point, next, sampleIndex * ROUTE_SAMPLE_SPACING),
    );
  });
}

/** A route that leaves the frame, as at the antimeridian, has several parts. */
function drawRoute(
  viewport: Viewport,
  { points, style, hue }: Route,
): { elements: SvgElement[]; samples: Point[] } {
  const parts = projectPaths(viewport, [{ type: 'LineString', coordinates: points }]);
  const elements = parts.flatMap((part, index) => {
    const hasHead = style.hasHead && index === parts.length - 1;
    const [previous, tip] = part.slice(-2);
    const path =
      hasHead && previous && tip ? part.with(-1, movePoint(tip, previous, ARROWHEAD_GAP)) : part;
    return drawEdge(path, curveCatmullRom, {
      ...style,
      hasHead,
      isDoubleHeaded: style.isDoubleHeaded && index === 0,
      color: hue,
      strokeWidth: 2,
    });
  });
  return { elements, samples: parts.flatMap(samplePolyline) };
}

function chooseViewport(
  { projection, center, region }: MapSource,
  points: Coordinates[],
): Viewport {
  const bounds = region ? parseRegion(region) : getBoundingRegion(points);
  if (projection === 'globe') {
    const { west, south, east, north } = bounds;
    return createGlobeViewport(
      center ? parseCoordinates(center) : [(west + east) / 2, (south + north) / 2],
    );
  }
  return projection === 'mercator' ? createMercatorViewport(bounds) : createViewport(bounds);
}

export function renderMap(source: MapSource): FigureLayout {
  const features = parseMapFeatures(source);
  const names = source.labels.map(parsePositionedLabel).map(({ label, position }) => ({
    label,
    coordinates: position ? parseCoordinates(position) : geoCentroid(findMainland(label.title)),
  }));
  const viewport = chooseViewport(source, [
    ...listFeaturePoints(features),
    ...names.map(({ coordinates }) => coordinates),
  ]);
  const projectLabel = ({ label, coordinates }: Place): MapLabel => ({
    label,
    point: projectPoint(viewport, coordinates),
  });

  const routes = features.routes.map((route) => drawRoute(viewport, route));
  const gridLines = [
    ...source.parallels.map((line) => drawParallel(viewport, line)),
    ...source.meridians.map((line) => drawMeridian(viewport, line)),
  ];
  const legend = drawLegend(features, viewport.frame.height);
  const labels = {
    places: features.places.map(projectLabel),
    names: [...gridLines, ...names.map(projectLabel)],
    routeSamples: routes.flatMap(({ samples }) => samples),
  };
  return {
    height: legend.height,
    elements: [
      ...drawBaseMap(viewport, features, source.borders ?? features.highlights.length > 0),
      ...drawSmallCountries(viewport, features),
      ...(source.graticule ? [drawGraticule(viewport, source.graticule)] : []),
      ...gridLines.map(({ element }) => element),
      ...routes.flatMap(({ elements }) => elements),
      drawFrameMask(viewport, legend.height),
      ...drawMapLabels(labels, viewport.frame),
      ...legend.elements,
    ],
  };
}
