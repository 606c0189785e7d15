import { Parser } from 'expr-eval-fork';

import { formatFixed, formatScientific } from './formatNumber';
import { clampValue, RADIANS_PER_DEGREE } from '../math';

/** Exact at multiples of 180°, where `Math.sin` would leave a read-out at 1.22 × 10⁻¹⁶. */
function calculateSine(degrees: number): number {
  return degrees % 180 === 0 ? 0 : Math.sin(degrees * RADIANS_PER_DEGREE);
}

/** Returns a value from 0 to 1 that looks random and is the same for the same `seed`. */
function calculateNoise(seed: number): number {
  return Math.abs(Math.sin(seed + 1) * 1e4) % 1;
}

/** Functions that return text call this, because "NaN" in a string would pass later checks. */
function requireFinite(value: number): number {
  if (!Number.isFinite(value)) {
    throw new RangeError(`expected a finite number, received ${value}`);
  }
  return value;
}

function formatRgb(red: number, green: number, blue: number): string {
  const bytes = [red, green, blue].map((channel) =>
    Math.round(clampValue(requireFinite(channel), 0, 255)),
  );
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

/** `hue` is in degrees; `saturation` and `lightness` are percentages. */
function formatHsl(hue: number, saturation: number, lightness: number): string {
  const amplitude = (saturation / 100) * Math.min(lightness, 100 - lightness);
  function getChannel(channelHue: number): number {
    const hueDistance = Math.acos(Math.cos((hue - channelHue) * RADIANS_PER_DEGREE));
    const weight = clampValue((90 - hueDistance / RADIANS_PER_DEGREE) / 30, -1, 1);
    return (lightness + amplitude * weight) * 2.55;
  }
  return formatRgb(getChannel(0), getChannel(120), getChannel(240));
}

export const parser = new Parser({
  allowMemberAccess: false,
  operators: { assignment: false, fndef: false },
});

// The library's `E`, `length` and `gamma` are left out, because they are common variable names.
parser.consts = { pi: Math.PI, PI: Math.PI, true: true, false: false };
delete parser.unaryOps.length;
// The base of `log` is ambiguous; `ln`, `log2` and `log10` remain.
delete parser.unaryOps.log;

Object.assign(parser.unaryOps, {
  sind: calculateSine,
  cosd: (degrees: number) => calculateSine(degrees + 90),
  tand: (degrees: number) => calculateSine(degrees) / calculateSine(degrees + 90),
  deg: (radians: number) => radians / RADIANS_PER_DEGREE,
  rad: (degrees: number) => degrees * RADIANS_PER_DEGREE,
});

parser.functions = {
  min: Math.min,
  max: Math.max,
  pow: Math.pow,
  hypot: Math.hypot,
  atan2: Math.atan2,
  clamp: clampValue,
  lerp: (start: number, end: number, fraction: number) => start + (end - start) * fraction,
  noise: calculateNoise,
  fixed: (value: number, decimalCount: number) => formatFixed(requireFinite(value), decimalCount),
  sci: (value: number) => formatScientific(requireFinite(value)),
  rgb: formatRgb,
  hsl: formatHsl,
};

export function isReservedName(name: string): boolean {
  return (
    ['and', 'or', 'in'].includes(name) ||
    [parser.consts, parser.unaryOps, parser.functions].some((table) => name in table)
  );
}
