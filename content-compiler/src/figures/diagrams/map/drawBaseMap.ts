import { createElement, getShade, type SvgElement } from '@tawny/domain/figures';
import { curveCardinalClosed, line } from 'd3-shape';

import { drawBox } from '../primitives';
import { findCountry, loadAtlas } from './atlas';
import type { Area, MapFeatures } from './mapSource';
import { formatPaths, projectPaths } from './projectPaths';
import { projectPoint, type Viewport } from './viewport';
import { SourceError } from '../../../sources/SourceError';

export const FILL_OPACITY = 0.62;

const MAX_PATH_BYTES = 10_000;
const MIN_TOLERANCE = 0.35;
const TOLERANCE_FACTOR = 1.35;
const CORNER_RADIUS = 12;

const formatOutline = line().curve(curveCardinalClosed.tension(0.3)).digits(1);

function drawArea(viewport: Viewport, { points, hue, title }: Area): SvgElement {
  const vertices = points.map((point) => projectPoint(viewport, point));
  if (vertices.some(({ x }) => Number.isNaN(x)))
    throw new SourceError(`area "${title}" has a point on the far side of the globe`);
  const outline = formatOutline(vertices.map(({ x, y }) => [x, y]));
  return createElement('path', {
    d: outline ?? '',
    fill: getShade(hue, 'mid'),
    'fill-opacity': FILL_OPACITY,
  });
}

/** The sea is drawn over the land with the coasts as holes, which clips land areas to the coast. */
export function drawBaseMap(
  viewport: Viewport,
  features: MapFeatures,
  hasBorders: boolean,
): SvgElement[] {
  const { frame, resolution } = viewport;
  const atlas = loadAtlas(resolution);
  const coasts = projectPaths(viewport, atlas.land);
  const borders = projectPaths(viewport, hasBorders ? [atlas.borders] : []);
  const highlights = features.highlights.map(({ countryNames, hue }) => ({
    hue,
    rings: projectPaths(
      viewport,
      countryNames.flatMap((name) => findCountry(name, resolution)),
    ),
  }));

  const allPaths = [...coasts, ...borders, ...highlights.flatMap(({ rings }) => rings)];
  let tolerance = MIN_TOLERANCE;
  while (formatPaths(allPaths, tolerance, true).length > MAX_PATH_BYTES)
    tolerance *= TOLERANCE_FACTOR;

  const outlinePaint = { stroke: 'grey-mid', 'stroke-width': 0.5 };
  const seaPath = `M0 0H${frame.width}V${frame.height}H0z${formatPaths(coasts, tolerance, true)}`;
  return [
    drawBox(frame, { fill: 'brown-soft', 'fill-opacity': 0.65 }),
    ...highlights.map(({ rings, hue }) =>
      createElement('path', {
        d: formatPaths(rings, tolerance, true),
        fill: getShade(hue, 'mid'),
        'fill-opacity': FILL_OPACITY,
      }),
    ),
    ...features.areas.map((area) => drawArea(viewport, area)),
    createElement('path', {
      d: formatPaths(borders, tolerance, false),
      fill: 'none',
      ...outlinePaint,
    }),
    createElement('path', {
      d: seaPath,
      fill: 'blue-soft',
      'fill-rule': 'evenodd',
      ...outlinePaint,
    }),
    ...features.seaAreas.map((area) => drawArea(viewport, area)),
  ].filter(({ attributes }) => attributes.d !== '');
}

function formatOpening({ frame, projection, globeCenter }: Viewport): string {
  if (globeCenter) {
    const radius = projection.scale();
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${frame.x - radius} ${frame.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
  }
  const { width, height } = frame;
  const radius = CORNER_RADIUS;
  return (
    `M${radius} 0H${width - radius}Q${width} 0 ${width} ${radius}` +
    `V${height - radius}Q${width} ${height} ${width - radius} ${height}` +
    `H${radius}Q0 ${height} 0 ${height - radius}V${radius}Q0 0 ${radius} 0z`
  );
}

/** Covers whatever lies outside the rounded frame or globe, down to `figureHeight`, without a clip path. */
export function drawFrameMask(viewport: Viewport, figureHeight: number): SvgElement {
  return createElement('path', {
    d: `M0 0H${viewport.frame.width}V${figureHeight + 1}H0z${formatOpening(viewport)}`,
    fill: 'card',
    'fill-rule': 'evenodd',
    stroke: 'card',
    'stroke-width': 2,
  });
}
