import type { JourneyObject } from '@tawny/domain/space';

import { clampValue } from '../worlds/clampValue';
import { formatRounded } from '../worlds/formatRounded';
import type { Stage, StagePoint } from '../worlds/stage';

/** At an exponent e, the stage's shorter side spans 10^e metres. */
export const MAX_EXPONENT = 27;

const MIN_TAP_RADIUS = 22;
/** In points. A smaller object is lost among its neighbours at the centre. */
const MIN_TAPPABLE_SIZE = 12;
const LIGHT_YEAR_METRES = 9.4607e15;

const LENGTH_UNITS = [
  { metres: 1e9 * LIGHT_YEAR_METRES, name: 'billion light-years' },
  { metres: 1e6 * LIGHT_YEAR_METRES, name: 'million light-years' },
  { metres: LIGHT_YEAR_METRES, name: 'light-years' },
  { metres: 1e12, name: 'billion km' },
  { metres: 1e9, name: 'million km' },
  { metres: 1e3, name: 'km' },
];

export function formatLength(metres: number): string {
  const unit = LENGTH_UNITS.find((candidate) => metres >= candidate.metres) ?? {
    metres: 1,
    name: 'm',
  };
  return `${formatRounded(metres / unit.metres)} ${unit.name}`;
}

export function clampExponent(exponent: number): number {
  return clampValue(exponent, 0, MAX_EXPONENT);
}

/** The exponent at which `object` just fits on the stage. */
export function getFramingExponent({ x, y, size }: JourneyObject): number {
  return clampExponent(Math.log10(2.2 * (Math.max(Math.abs(x), Math.abs(y)) + size / 2)));
}

/** The objects that can be seen within about one power of ten of `exponent`. */
export function listNearbyObjects(objects: JourneyObject[], exponent: number): JourneyObject[] {
  return objects.filter(({ size }) => size > 10 ** (exponent - 3.5) && size < 10 ** (exponent + 2));
}

/** Returns the smallest object under `point`, since smaller ones are drawn in front. */
export function findObjectAt(
  objects: JourneyObject[],
  exponent: number,
  stage: Stage,
  point: StagePoint,
): JourneyObject | undefined {
  const pointsPerMetre = Math.min(stage.width, stage.height) / 10 ** exponent;
  return objects.find(({ x, y, size }) => {
    const diameter = size * pointsPerMetre;
    const distance = Math.hypot(
      stage.width / 2 + x * pointsPerMetre - point.x,
      stage.height / 2 + y * pointsPerMetre - point.y,
    );
    const isVisible =
      diameter >= MIN_TAPPABLE_SIZE && diameter <= Math.hypot(stage.width, stage.height);
    return isVisible && distance <= Math.max(diameter / 2, MIN_TAP_RADIUS);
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
      : objects.findLastIndex((object) => getFramingExponent(object) <= exponent);
  return objects[clampValue(index + step, 0, objects.length - 1)];
}
