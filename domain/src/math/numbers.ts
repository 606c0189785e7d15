export const RADIANS_PER_DEGREE = Math.PI / 180;

const RELIABLE_DIGIT_COUNT = 12;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Makes 0.1 + 0.2 equal 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}
