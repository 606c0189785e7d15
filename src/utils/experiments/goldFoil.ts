import type { Point } from '@tawny/domain/figures';

import { sampleDeflections, tracePath } from './coulombScattering';
import { movePoint } from './geometry';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS } from '../../theme/labColors';

const { blue, gold, green, orange, steel } = EXPERIMENT_COLORS;

const FOIL_CENTER = { x: 160, y: 138 };
const SCREEN_RADIUS = 120;
const BEAM_START = movePoint(FOIL_CENTER, 180, SCREEN_RADIUS);
const INSET_CENTER = { x: 286, y: 288 };
const INSET_RADIUS = 63;
const INSET_UNITS_PER_FM = 0.4;
const INSET_IMPACTS_FM = [-120, -70, -32, -9, 4, 18, 48, 95];
const TRACED_RANGE_FM = 2000;
const DRAWN_PARTICLE_COUNT = 1000;
/** The fraction of a trial in which a particle flies from the foil to the screen. */
const FLIGHT_FRACTION = 0.12;

function traceInsetPath(impactFm: number, energyMev: number): Point[] {
  return tracePath(impactFm, energyMev, TRACED_RANGE_FM)
    .filter(({ x, y }) => Math.hypot(x, y) * INSET_UNITS_PER_FM < INSET_RADIUS)
    .map(({ x, y }) => ({
      x: INSET_CENTER.x + x * INSET_UNITS_PER_FM,
      y: INSET_CENTER.y + y * INSET_UNITS_PER_FM,
    }));
}

export const goldFoil: Simulation = {
  shaderSource: `
uniform float progress;
vec3 shadeChamber(vec2 offset, vec3 color) {
  float radius = length(offset), rimDistance = radius - ${SCREEN_RADIUS + 6}.;
  float angle = atan(offset.y, offset.x);
  float tick = getCoverage(radius * measureGrid(angle, radians(10.)) - .3) * step(-9., rimDistance);
  float spoke = getCoverage(min(radius * measureGrid(angle, radians(30.)), measureGrid(radius, 42.)));
  vec3 interior = vec3(.02, .06, .08) + vec3(.04, .22, .14) * exp(min(rimDistance, 0.) / 30.) + .3 * tick + .12 * spoke;
  color = mix(color, vec3(.24, .27, .38) - offset.y / 1400., getCoverage(rimDistance - 7.));
  return mix(color, interior, getCoverage(rimDistance));
}
// The atom starts as the diffuse ball of the old model, which fades as a trial reveals the nucleus.
vec3 shadeInset(vec2 offset, vec3 color) {
  vec3 interior = vec3(.03, .05, .12) + vec3(.7, .42, .1) * getGlow(offset, vec2(0), 46.) * (1. - smoothstep(0., .4, progress));
  return mix(color, interior, getCoverage(length(offset) - ${INSET_RADIUS + 2}.));
}
vec3 shadeScene(vec2 point, vec3 color) {
  color = shadeChamber(point - vec2(${FOIL_CENTER.x}, ${FOIL_CENTER.y}), color);
  return shadeInset(point - vec2(${INSET_CENTER.x}, ${INSET_CENTER.y}), color);
}`,

  getUniforms: ({ progress }) => ({ progress }),

  drawApparatus({ drawLine }, { threshold = 0 }) {
    drawLine(BEAM_START, FOIL_CENTER, { color: green, radius: 2, opacity: 0.5, blur: 4 });
    for (let angle = -167.5; angle < 170; angle += 5) {
      const isCounted = Math.abs(angle) > threshold;
      drawLine(
        movePoint(FOIL_CENTER, angle - 2.5, SCREEN_RADIUS + 6),
        movePoint(FOIL_CENTER, angle + 2.5, SCREEN_RADIUS + 6),
        { color: isCounted ? orange : steel, radius: isCounted ? 2.5 : 1.2 },
      );
    }
  },

  runTrial({ threshold = 0, energy = 0 }, seed) {
    const deflections = sampleDeflections(energy, seed);
    const insetPaths = INSET_IMPACTS_FM.map((impactFm) => traceInsetPath(impactFm, energy));
    return {
      results: { count: deflections.filter((deflection) => deflection > threshold).length },
      durationSeconds: 4,
      drawFrame({ drawBall, drawLine }, progress) {
        const beamEnd = movePoint(FOIL_CENTER, 0, SCREEN_RADIUS);
        drawLine(BEAM_START, beamEnd, { color: green, radius: 6, opacity: 0.5, blur: 8 });
        drawLine(BEAM_START, beamEnd, { color: green, radius: 2 });
        drawLine(beamEnd, beamEnd, { color: green, radius: 12, opacity: 0.9, blur: 14 });
        deflections.slice(0, DRAWN_PARTICLE_COUNT).forEach((deflection, index) => {
          const fraction =
            (progress - ((1 - FLIGHT_FRACTION) * index) / DRAWN_PARTICLE_COUNT) / FLIGHT_FRACTION;
          if (fraction <= 0) {
            return;
          }
          const position = movePoint(
            FOIL_CENTER,
            index % 2 ? deflection : -deflection,
            SCREEN_RADIUS * Math.min(fraction, 1),
          );
          const isCounted = deflection > threshold;
          if (isCounted) {
            drawLine(FOIL_CENTER, position, { color: gold, radius: 0.45, opacity: 0.5 });
          }
          drawBall(position, { color: isCounted ? gold : green, radius: isCounted ? 2.6 : 1.3 });
        });
        drawLine(INSET_CENTER, INSET_CENTER, { color: orange, radius: 10, opacity: 0.6, blur: 12 });
        drawBall(INSET_CENTER, { color: gold, radius: 3 });
        for (const path of insetPaths) {
          path
            .slice(0, path.length * progress)
            .forEach((point) => drawBall(point, { color: blue, radius: 0.7 }));
        }
      },
    };
  },
};
