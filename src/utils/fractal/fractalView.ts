import { formatFixed } from '@tawny/domain/expressions';
import { clampValue } from '@tawny/domain/math';
import type { Complex, FractalLandmark } from '@tawny/domain/worlds';

import type { Stage, StagePoint } from '../worlds/stage';

export type FractalView = Omit<FractalLandmark, 'name'>;

export const MANDELBROT_VIEW: FractalView = { center: [-0.7, 0], magnification: 1 };

/** Beyond this, neighbouring points of the stage are the same 32-bit float in the shader. */
export const MAX_MAGNIFICATION = 50_000;
const MIN_MAGNIFICATION = 0.5;
/** The length in the complex plane of the stage's shorter side, at a magnification of 1. */
export const UNMAGNIFIED_SPAN = 3.1;

export function getUnitsPerPoint({ magnification }: FractalView, stage: Stage): number {
  return UNMAGNIFIED_SPAN / magnification / Math.min(stage.width, stage.height);
}

export function panView(view: FractalView, stage: Stage, change: StagePoint): FractalView {
  const scale = getUnitsPerPoint(view, stage);
  // Every set lies within 2 of the origin.
  const real = clampValue(view.center[0] - change.x * scale, -2, 2);
  const imaginary = clampValue(view.center[1] + change.y * scale, -2, 2);
  return { ...view, center: [real, imaginary] };
}

export function zoomView(view: FractalView, factor: number): FractalView {
  const magnification = clampValue(
    view.magnification * factor,
    MIN_MAGNIFICATION,
    MAX_MAGNIFICATION,
  );
  return { ...view, magnification };
}

/** Keeps the number under `focus` at the same position of the stage. */
export function zoomViewAt(
  view: FractalView,
  stage: Stage,
  factor: number,
  focus: StagePoint,
): FractalView {
  const zoomedView = zoomView(view, factor);
  const shift = 1 - zoomedView.magnification / view.magnification;
  return panView(zoomedView, stage, {
    x: (focus.x - stage.width / 2) * shift,
    y: (focus.y - stage.height / 2) * shift,
  });
}

/** The centre of the Mandelbrot view becomes the Julia constant, and the reverse. */
export function toggleJuliaSet({ center, juliaConstant }: FractalView): FractalView {
  return juliaConstant
    ? { center: juliaConstant, magnification: 1 }
    : { center: [0, 0], magnification: 1, juliaConstant: center };
}

export function formatComplex([real, imaginary]: Complex): string {
  const sign = imaginary < 0 ? '−' : '+';
  return `${formatFixed(real, 3)} ${sign} ${Math.abs(imaginary).toFixed(3)}i`;
}
