import { COMPASS_POINTS, convertToLocalVector } from '@tawny/domain/sky';
import type { SkyImagesPack, SkyPack, Vector } from '@tawny/domain/sky';

import { convertToEquatorial, type SkyObject, type SkySnapshot } from './skySnapshot';

/** Two triangles, as fractions of a rectangle from its top left corner. */
const RECTANGLE_CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [0, 1],
  [1, 0],
  [1, 1],
] as const;
/** In points from an object down to its label. */
const LABEL_GAP = 7;
const DISC_LABEL_GAP = 20;

/** Without a JIT, `flatMap` takes three times as long for the star catalogue. */
export function listStarVertices(objects: SkyObject[]): number[] {
  const vertices: number[] = [];
  for (const { direction, magnitude = 0, colorIndex = 0 } of objects) {
    vertices.push(...direction, magnitude, colorIndex);
  }
  return vertices;
}

export function hasDisc({ name }: { name: string }): boolean {
  return name === 'Sun' || name === 'Moon';
}

/** Lines are rectangles, because OpenGL ES guarantees only a width of one pixel. */
export function listLineVertices(segments: SkyPack['lineSegments']): number[] {
  return segments.flatMap(([start, end]) => {
    const atStart = [...start, ...end];
    const atEnd = [...end, ...start];
    return [...atStart, 1, ...atStart, -1, ...atEnd, 1, ...atEnd, 1, ...atEnd, -1, ...atStart, 1];
  });
}

export function listLabelVertices(
  { labels, atlasSize }: SkyImagesPack,
  snapshot: SkySnapshot,
): number[] {
  const movingDirections = new Map<string, Vector>(
    snapshot.bodies.map(({ name, direction }) => [name, direction]),
  );
  COMPASS_POINTS.forEach((name, index) => {
    const localDirection = convertToLocalVector({ altitude: 0, azimuth: 45 * index });
    movingDirections.set(name, convertToEquatorial(localDirection, snapshot.equatorialToLocal));
  });
  return labels.flatMap((label) => {
    const direction = label.direction ?? movingDirections.get(label.name);
    const gap = hasDisc(label) ? DISC_LABEL_GAP : LABEL_GAP;
    if (!direction) {
      return [];
    }
    return RECTANGLE_CORNERS.flatMap(([right, down]) => [
      ...direction,
      (right - 0.5) * label.width,
      -gap - down * label.height,
      (label.x + right * label.width) / atlasSize[0],
      (label.y + down * label.height) / atlasSize[1],
      label.minFocalLength,
    ]);
  });
}
