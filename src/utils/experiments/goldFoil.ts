import type { Point } from '@tawny/domain/figures';

import { sampleDeflections, tracePath } from './coulombScattering';
import { movePoint } from './geometry';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS } from '../../theme/labColors';

const { blue, gold, green, orange, steel } = EXPERIMENT_COLORS;

const FOIL_CENTER = { x: 160, y: 138 };
const SCREEN_RADIUS = 120;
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
  drawApparatus({ drawLine }, { threshold = 0 }) {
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
        const beamStart = movePoint(FOIL_CENTER, 180, SCREEN_RADIUS);
        const beamEnd = movePoint(FOIL_CENTER, 0, SCREEN_RADIUS);
        drawLine(beamStart, beamEnd, { color: green, radius: 6, opacity: 0.5, blur: 8 });
        drawLine(beamStart, beamEnd, { color: green, radius: 2 });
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
