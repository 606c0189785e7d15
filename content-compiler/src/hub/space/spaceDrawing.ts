import type { Random } from '@tawny/domain/random';

import {
  type Coordinates,
  defineGlow,
  fillEllipse,
  fillPath,
  repeatShape,
  traceDot,
} from '../shapes';

/** Space subjects are drawn around the origin, which the caller moves to the canvas centre. */
export const ORIGIN: Coordinates = [0, 0];

export interface SpaceOptions {
  random: Random;
  color: string;
  accentColor: string;
  features: Set<string>;
}

export interface SpaceSubject {
  /** Colour names for `color` and `accentColor`. */
  defaultColors: [string, string];
  features: string[];
  drawSubject(options: SpaceOptions): string;
}

export function convertPolar(radius: number, angleDegrees: number): Coordinates {
  const angle = (angleDegrees * Math.PI) / 180;
  return [Math.round(radius * Math.cos(angle)), Math.round(radius * Math.sin(angle))];
}

/** An `exponent` of 0.5 is uniform over the disc. Larger ones concentrate points at the centre. */
export function pickPointInDisc(random: Random, radius: number, exponent = 0.5): Coordinates {
  return convertPolar(
    radius * (random.drawInteger(0, 1000) / 1000) ** exponent,
    random.drawInteger(0, 359),
  );
}

export function traceStarsInDisc(
  random: Random,
  count: number,
  radius: number,
  exponent = 0.5,
): string {
  return repeatShape(count, () => traceDot(...pickPointInDisc(random, radius, exponent)));
}

export function rotateMarkup(angleDegrees: number, markup: string): string {
  return `<g transform="rotate(${angleDegrees})">${markup}</g>`;
}

export function drawHalo(
  id: string,
  color: string,
  opacity: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  return defineGlow(id, color, opacity) + fillEllipse(id, ORIGIN, radiusX, radiusY);
}

export function drawBrightStar([x, y]: Coordinates, size: number): string {
  return fillPath(
    `M${x - size} ${y}q${size} 0 ${size}-${size}q0 ${size} ${size} ${size}q-${size} 0-${size} ${size}q0-${size}-${size}-${size}`,
    '#fff',
  );
}
