import type { Point } from '@tawny/domain/figures';
import { clampValue, RADIANS_PER_DEGREE } from '@tawny/domain/math';

/** `heading` is in degrees clockwise from the x axis, with y downwards. */
export function movePoint({ x, y }: Point, heading: number, distance: number): Point {
  const radians = heading * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) };
}

/** `fraction` is clamped to the segment. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  const weight = clampValue(fraction, 0, 1);
  return { x: start.x + (end.x - start.x) * weight, y: start.y + (end.y - start.y) * weight };
}
