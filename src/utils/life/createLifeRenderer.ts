import { LIFE_GRID_SIZE, MAX_CELL_AGE } from '@tawny/domain/patterns';

import { getCellSize, type LifeState } from './lifeState';
import { createScreenProgram, type Gl } from '../gl/program';
import { createTexture, uploadBitmap } from '../gl/texture';
import type { Stage } from '../worlds/stage';

/** A texel's red is 1 for a live cell. Its green is the cell's age, or what remains of its trail. */
const LIFE_SHADER = `
uniform sampler2D cells;
uniform vec2 center, halfSpan;
const float GRID_SIZE = ${LIFE_GRID_SIZE}.;
void main() {
  vec2 position = GRID_SIZE / 2. + center + clipPosition * halfSpan;
  vec2 cell = texture(cells, fract((floor(position) + .5) / GRID_SIZE)).rg;
  float glow = 0.;
  for (int index = 0; index < 4; index++) {
    glow += texture(cells, fract((position + vec2(index & 1, index >> 1) - .5) / GRID_SIZE)).r;
  }
  vec3 liveColor = mix(vec3(.75, 1, .85), vec3(.15, .85, .7), smoothstep(.08, .25, cell.g));
  liveColor = mix(liveColor, vec3(1, .7, .3), smoothstep(.3, 1., cell.g));
  vec3 deadColor = vec3(.05, .07, .13) + vec3(.2, .13, .5) * cell.g * cell.g;
  float edgeDistance = length(max(abs(fract(position) - .5) - .26, 0.)) - .18;
  float coverage = clamp(.5 - edgeDistance / fwidth(position.x), 0., 1.);
  vec3 color = mix(vec3(.024, .035, .075), mix(deadColor, liveColor, cell.r), coverage);
  outputColor = vec4(color + vec3(.01, .08, .07) * glow * (1. - coverage * cell.r), 1);
}`;

export function createLifeRenderer(gl: Gl, stage: Stage): (state: LifeState) => void {
  const cells = createTexture(gl);
  const program = createScreenProgram(gl, LIFE_SHADER, { cells });
  const pixels = new Uint8Array(4 * LIFE_GRID_SIZE ** 2);
  return ({ grid, zoom, center }) => {
    grid.forEach((age, index) => {
      pixels[4 * index] = age > 0 ? 255 : 0;
      pixels[4 * index + 1] = (255 * Math.abs(age)) / MAX_CELL_AGE;
    });
    uploadBitmap(gl, cells, { width: LIFE_GRID_SIZE, height: LIFE_GRID_SIZE, pixels });
    const cellSize = getCellSize(stage, zoom);
    program.drawVertices({
      center: [center.x, center.y],
      halfSpan: [stage.width / cellSize / 2, -stage.height / cellSize / 2],
    });
  };
}
