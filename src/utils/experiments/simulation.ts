import type { SliderValues } from '@tawny/domain/figures';

import type { DrawList } from './drawList';
import type { Uniforms } from '../gl/program';

export interface Trial {
  /** Measured values by the names that the pack's `readouts` use. */
  results: Record<string, number>;
  durationSeconds: number;
  /** `progress` runs from 0 to 1. */
  drawFrame(drawList: DrawList, progress: number): void;
}

export interface Simulation {
  /** GLSL that defines `vec3 shadeScene(vec2 point, vec3 color)`. */
  shaderSource?: string;
  getUniforms?(frame: ExperimentFrame): Uniforms;
  /** Draws what is visible with and without a trial. */
  drawApparatus(drawList: DrawList, settings: SliderValues, hasTrial: boolean): void;
  runTrial(settings: SliderValues, seed: number): Trial;
}

export interface ExperimentFrame {
  settings: SliderValues;
  trial?: Trial;
  progress: number;
}
