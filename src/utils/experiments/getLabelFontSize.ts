import { clampValue } from '@tawny/domain/math';

/** In points, at the default text size. `base` applies at one point per view unit. */
const FONT_SIZE = { min: 12, base: 13, max: 18 };
/** In view units. Larger labels would cover the apparatus. */
const MAX_FONT_UNITS = 22;

/** Returns the font size of an experiment's labels in view units. */
export function getLabelFontSize(pointsPerUnit: number, labelScale: number): number {
  const { min, base, max } = FONT_SIZE;
  const points = labelScale * clampValue(base * pointsPerUnit, min, max);
  return Math.min(points / pointsPerUnit, MAX_FONT_UNITS);
}
