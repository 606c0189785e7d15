import { type FractalView, getUnitsPerPoint } from './fractalView';
import { createScreenProgram, type Gl } from '../gl/program';
import type { Stage } from '../worlds/stage';

const BASE_ITERATION_COUNT = 400;
const ITERATIONS_PER_DOUBLING = 70;

const FRACTAL_SHADER = `
uniform vec2 center, halfSpan, juliaConstant;
uniform float isJulia, maxIterations;

vec3 getPaletteColor(float phase) {
  float position = fract(phase) * 5.;
  vec3 color = mix(vec3(.02, .03, .16), vec3(.1, .4, .8), smoothstep(0., 1., position));
  color = mix(color, vec3(.95, .98, 1.), smoothstep(1., 2., position));
  color = mix(color, vec3(1., .62, .1), smoothstep(2., 3., position));
  color = mix(color, vec3(.55, .1, .35), smoothstep(3., 4., position));
  return mix(color, vec3(.02, .03, .16), smoothstep(4., 5., position));
}

void main() {
  vec2 z = center + clipPosition * halfSpan;
  vec2 c = isJulia > .5 ? juliaConstant : z;
  outputColor = vec4(.01, .01, .04, 1);
  for (float count = 0.; count < maxIterations; count++) {
    z = vec2(z.x * z.x - z.y * z.y, 2. * z.x * z.y) + c;
    if (dot(z, z) > 256.) {
      float smoothCount = max(count + 2. - log2(log2(dot(z, z))), 0.);
      outputColor.rgb = getPaletteColor(.55 * log(1. + smoothCount / 20.));
      break;
    }
  }
}`;

export function createFractalRenderer(gl: Gl, stage: Stage): (view: FractalView) => void {
  const program = createScreenProgram(gl, FRACTAL_SHADER);
  return (view) => {
    const scale = getUnitsPerPoint(view, stage) / 2;
    program.drawVertices({
      center: view.center,
      halfSpan: [stage.width * scale, stage.height * scale],
      isJulia: view.juliaConstant ? 1 : 0,
      juliaConstant: view.juliaConstant ?? [0, 0],
      maxIterations: BASE_ITERATION_COUNT + ITERATIONS_PER_DOUBLING * Math.log2(view.magnification),
    });
  };
}
