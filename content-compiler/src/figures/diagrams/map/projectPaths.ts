import type { Point } from '@tawny/domain/figures';
import { geoStream } from 'd3-geo';
import type { Geometry } from 'geojson';
import simplify from 'simplify-js';

import { getBounds } from '../primitives';
import type { Viewport } from './viewport';

/** Returns the rings and lines of `geometries` in px, clipped to the frame. */
export function projectPaths({ projection }: Viewport, geometries: Geometry[]): Point[][] {
  const paths: Point[][] = [];
  const ignoreEvent = (): void => {};
  const stream = projection.stream({
    lineStart: () => paths.push([]),
    point: (x, y) => paths.at(-1)?.push({ x, y }),
    lineEnd: ignoreEvent,
    polygonStart: ignoreEvent,
    polygonEnd: ignoreEvent,
  });
  geoStream({ type: 'GeometryCollection', geometries }, stream);
  return paths;
}

/** Relative coordinates on a half-pixel grid take about a third of the bytes of absolute ones. */
function formatRelativePath(points: Point[]): string {
  const rounded = points.map(({ x, y }) => ({
    x: Math.round(x * 2) / 2,
    y: Math.round(y * 2) / 2,
  }));
  const [start, ...steps] = rounded.map(({ x, y }, index) => {
    const previous = rounded[index - 1] ?? { x: 0, y: 0 };
    return `${x - previous.x} ${y - previous.y}`;
  });
  return `M${start}l${steps.join(' ')}`.replaceAll(' -', '-').replace(/\b0\./g, '.');
}

/** Simplifies `paths` to within `tolerance` px and omits those too small to see. */
export function formatPaths(paths: Point[][], tolerance: number, isClosed: boolean): string {
  return paths
    .map((points) => simplify(points, tolerance, true))
    .filter((points) => {
      const { width, height } = getBounds(points);
      return Math.max(width, height) > 3 * tolerance;
    })
    .map((points) => formatRelativePath(points) + (isClosed ? 'z' : ''))
    .join('');
}
