import type { Separation } from './templateSchema';

export function isSeparated(
  left: number,
  right: number,
  { amount, isRelative }: Separation,
): boolean {
  const minDistance = isRelative ? amount * Math.min(Math.abs(left), Math.abs(right)) : amount;
  return left !== right && Math.abs(left - right) >= minDistance;
}
