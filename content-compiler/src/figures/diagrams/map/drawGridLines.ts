import {
  createArrowShaft,
  createElement,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';

import { parseLabel, splitEntry } from '../primitives';
import { type Coordinates, parseCoordinates } from './coordinates';
import type { MapLabel } from './drawMapLabels';
import { formatPaths, projectPaths } from './projectPaths';
import type { Viewport } from './viewport';
import { SourceError } from '../../../sources/SourceError';

const LABEL_OFFSET = 9;
const TOLERANCE = 0.2;

type GridLine = MapLabel & { element: SvgElement };

function sampleParallel(latitude: number): Coordinates[] {
  return Array.from({ length: 361 }, (_, index) => [index - 180, latitude]);
}

function sampleMeridian(longitude: number): Coordinates[] {
  return Array.from({ length: 179 }, (_, index) => [longitude, index - 89]);
}

/** Returns the multiples of `step` from -`limit` to `limit`. */
function listMultiples(step: number, limit: number): number[] {
  const maxIndex = Math.floor(limit / step);
  return Array.from({ length: 2 * maxIndex + 1 }, (_, index) => (index - maxIndex) * step);
}

function drawGridLine(
  viewport: Viewport,
  line: string,
  listCoordinates: (degreesText: string) => Coordinates[],
  chooseLabelPoint: (points: Point[]) => Point,
): GridLine {
  const { title: entry, hue } = parseLabel(line);
  const [title, degreesText] = splitEntry(entry);
  const coordinates = listCoordinates(degreesText);
  const paths = projectPaths(viewport, [{ type: 'LineString', coordinates }]);
  if (paths.flat().length === 0) throw new SourceError(`line "${line}" is outside the map region`);
  const { x, y } = chooseLabelPoint(paths.flat());
  return {
    label: { title, hue },
    point: { x: clampValue(x, 1, viewport.frame.width - 1), y: Math.max(1, y - LABEL_OFFSET) },
    element: createArrowShaft(formatPaths(paths, TOLERANCE, false), {
      color: hue ?? 'muted',
      strokeWidth: 1,
      isDashed: true,
    }),
  };
}

export function drawParallel(viewport: Viewport, line: string): GridLine {
  const listCoordinates = (latitudeText: string): Coordinates[] => {
    const [, latitude] = parseCoordinates(`${latitudeText} 0E`);
    return sampleParallel(latitude);
  };
  return drawGridLine(viewport, line, listCoordinates, (points) =>
    points.reduce((leftmost, point) => (point.x < leftmost.x ? point : leftmost)),
  );
}

export function drawMeridian(viewport: Viewport, line: string): GridLine {
  const listCoordinates = (longitudeText: string): Coordinates[] => {
    const [longitude] = parseCoordinates(`0N ${longitudeText}`);
    return sampleMeridian(longitude);
  };
  return drawGridLine(viewport, line, listCoordinates, (points) =>
    points.reduce((lowest, point) => (point.y > lowest.y ? point : lowest)),
  );
}

export function drawGraticule(viewport: Viewport, stepDegrees: number): SvgElement {
  const coordinates = [
    ...listMultiples(stepDegrees, 89).map(sampleParallel),
    ...listMultiples(stepDegrees, 180).map(sampleMeridian),
  ];
  const paths = projectPaths(viewport, [{ type: 'MultiLineString', coordinates }]);
  const pathData = formatPaths(paths, TOLERANCE, false);
  if (!pathData) throw new SourceError(`graticule ${stepDegrees} has no line in the map region`);
  return createElement('path', {
    d: pathData,
    fill: 'none',
    stroke: 'grey-mid',
    'stroke-width': 0.6,
  });
}
