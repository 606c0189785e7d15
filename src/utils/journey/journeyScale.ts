import { clampValue } from '@tawny/domain/math';
import type { JourneyObject } from '@tawny/domain/space';
import { interpolate } from 'react-native-reanimated';

import type { Stage, StagePoint } from '../worlds/stage';

/** At an exponent e, the stage's shorter side spans 10^e meters. */
export const MAX_EXPONENT = 27;

const MIN_TAP_RADIUS = 22;
/** On each side of the framed object. Objects stand in a line, so the rest are tiny or off stage. */
export const MAX_NEIGHBOR_COUNT = 10;

/** The camera is at each position when the stage has the span of the same index. Both are in meters. */
interface CameraPath {
  spans: number[];
  positions: number[];
}

function clampExponent(exponent: number): number {
  return clampValue(exponent, 0, MAX_EXPONENT);
}

/** The exponent at which `object` is in the centre, spanning about half of the stage. */
export function getFramingExponent({ size }: JourneyObject): number {
  return clampExponent(Math.log10(2 * size));
}

/** The position at the centre of the stage, which moves from one framed object to the next. */
export function getCameraPosition({ spans, positions }: CameraPath, exponent: number): number {
  'worklet';
  return interpolate(10 ** exponent, spans, positions, 'clamp');
}

export function createCameraPath(objects: JourneyObject[]): CameraPath {
  // Objects at either end of the range can share a span, and the last of them is kept.
  const positionBySpan = new Map(
    objects.map((object) => [10 ** getFramingExponent(object), object.position]),
  );
  return { spans: [...positionBySpan.keys()], positions: [...positionBySpan.values()] };
}

/** The objects that can be seen within about one power of ten of `exponent`. */
export function listNearbyObjects(objects: JourneyObject[], exponent: number): JourneyObject[] {
  return objects.filter(({ size }) => size > 10 ** (exponent - 3) && size < 10 ** (exponent + 2));
}

/** The index of the largest object that is framed at or below `exponent`, or -1. */
export function findFramedIndex(objects: JourneyObject[], exponent: number): number {
  return objects.findLastIndex((object) => getFramingExponent(object) <= exponent);
}

export function listMountedObjects(
  objects: JourneyObject[],
  { framedIndex, exponent }: { framedIndex: number; exponent: number },
): JourneyObject[] {
  const neighbors = objects.filter(
    (_, index) => Math.abs(index - framedIndex) <= MAX_NEIGHBOR_COUNT,
  );
  return listNearbyObjects(neighbors, exponent);
}

export function findObjectAt(
  objects: JourneyObject[],
  exponent: number,
  stage: Stage,
  point: StagePoint,
): JourneyObject | undefined {
  const pointsPerMeter = Math.min(stage.width, stage.height) / 10 ** exponent;
  const cameraPosition = getCameraPosition(createCameraPath(objects), exponent);
  return objects.findLast(({ position, size }) => {
    const y = stage.height / 2 - (position - cameraPosition) * pointsPerMeter;
    const distance = Math.hypot(stage.width / 2 - point.x, y - point.y);
    return distance <= Math.max((size * pointsPerMeter) / 2, MIN_TAP_RADIUS);
  });
}

/** Steps in order of size from the selection or, if that is out of view, from the current scale. */
export function findAdjacentObject(
  objects: JourneyObject[],
  { selection, exponent }: { selection?: JourneyObject; exponent: number },
  step: 1 | -1,
): JourneyObject | undefined {
  const index =
    selection && listNearbyObjects(objects, exponent).includes(selection)
      ? objects.indexOf(selection)
      : findFramedIndex(objects, exponent);
  return objects[clampValue(index + step, 0, objects.length - 1)];
}
