import type { Complex } from '@tawny/domain/worlds';

import { type FractalView, MANDELBROT_VIEW, UNMAGNIFIED_SPAN } from './fractalView';

const MIN_SEGMENT_SECONDS = 0.35;
const SECONDS_PER_DOUBLING = 0.28;
const JULIA_MORPH_SECONDS = 2;

function getDistance(start: Complex, end: Complex): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function interpolateComplex(start: Complex, end: Complex, fraction: number): Complex {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The centre moves in proportion to the span, which keeps one point of the picture stationary. */
function interpolateView(start: FractalView, end: FractalView, fraction: number): FractalView {
  const ratio = end.magnification / start.magnification;
  const centerFraction = ratio === 1 ? fraction : (1 - ratio ** -fraction) / (1 - 1 / ratio);
  return {
    center: interpolateComplex(start.center, end.center, centerFraction),
    magnification: start.magnification * ratio ** fraction,
    juliaConstant:
      start.juliaConstant &&
      end.juliaConstant &&
      interpolateComplex(start.juliaConstant, end.juliaConstant, fraction),
  };
}

function getSegmentSeconds(start: FractalView, end: FractalView): number {
  const isConstantChanged =
    start.juliaConstant &&
    end.juliaConstant &&
    getDistance(start.juliaConstant, end.juliaConstant) > 0;
  return Math.max(
    isConstantChanged ? JULIA_MORPH_SECONDS : MIN_SEGMENT_SECONDS,
    SECONDS_PER_DOUBLING * Math.abs(Math.log2(end.magnification / start.magnification)),
  );
}

export type Keyframes = [FractalView, ...FractalView[]];

/** Zooms out first if `end` is far away. A change of set starts from the other set's overview. */
export function listKeyframes(start: FractalView, end: FractalView): Keyframes {
  if (Boolean(start.juliaConstant) !== Boolean(end.juliaConstant)) {
    return [end.juliaConstant ? end : MANDELBROT_VIEW, end];
  }
  const overview = {
    ...start,
    center: interpolateComplex(start.center, end.center, 0.5),
    magnification: UNMAGNIFIED_SPAN / 2 / getDistance(start.center, end.center),
  };
  const isFar = overview.magnification < Math.min(start.magnification, end.magnification);
  return isFar ? [start, overview, end] : [start, end];
}

/** Returns the view after `seconds`, and the last keyframe itself once the transition has ended. */
export function sampleKeyframes([start, end, ...rest]: Keyframes, seconds: number): FractalView {
  if (!end) {
    return start;
  }
  const duration = getSegmentSeconds(start, end);
  return seconds < duration
    ? interpolateView(start, end, (1 - Math.cos((Math.PI * seconds) / duration)) / 2)
    : sampleKeyframes([end, ...rest], seconds - duration);
}
