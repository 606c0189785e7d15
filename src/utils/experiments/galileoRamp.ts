import type { Point } from '@tawny/domain/figures';
import { RADIANS_PER_DEGREE } from '@tawny/domain/math';

import { movePoint } from './geometry';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS } from '../../theme/labColors';

const { blue, darkWood, gold, ink, wood } = EXPERIMENT_COLORS;

const GRAVITY = 9.81;
/** I / mr² of a solid sphere. */
const INERTIA_FACTOR = 2 / 5;
const STEPS_PER_SECOND = 200;
const STEPS_PER_MARKER = 40;
const RAMP_METRES = 7.4;
const UNITS_PER_METRE = 44;
const BALL_RADIUS = 9;
const RAMP_FOOT = { x: 342, y: 322 };
const CLOCK_SPOUT = { x: 52, y: 52 };
const BEAKER_BASE = { x: 52, y: 103 };
const GRAPH_ORIGIN = { x: 205, y: 140 };

/** Returns the distance in metres after each time step, for a ball that rolls without slipping. */
function simulateRoll(slopeDegrees: number, durationSeconds: number): number[] {
  const acceleration =
    (GRAVITY * Math.sin(slopeDegrees * RADIANS_PER_DEGREE)) / (1 + INERTIA_FACTOR);
  const speedChange = acceleration / STEPS_PER_SECOND;
  let speed = 0;
  let distance = 0;
  return Array.from({ length: Math.round(durationSeconds * STEPS_PER_SECOND) }, () => {
    distance += (speed + speedChange / 2) / STEPS_PER_SECOND;
    speed += speedChange;
    return distance;
  });
}

function getRampPoint(slope: number, metres: number, height: number): Point {
  return movePoint(
    movePoint(RAMP_FOOT, slope, (metres - RAMP_METRES) * UNITS_PER_METRE),
    slope - 90,
    height,
  );
}

export const galileoRamp: Simulation = {
  shaderSource: `vec3 shadeScene(vec2 point, vec3 color) {
  return mix(color, vec3(.26, .15, .1) * exp(min(328. - point.y, 0.) / 50.), step(328., point.y));
}`,

  drawApparatus({ drawBall, drawLine, drawTriangle }, { slope = 0 }, hasTrial) {
    const top = getRampPoint(slope, 0, 0);
    drawTriangle([top, RAMP_FOOT, { ...RAMP_FOOT, x: top.x }], darkWood, 0.3);
    for (const metres of [0, 2, 4, 6]) {
      const joint = getRampPoint(slope, metres, 0);
      drawLine(joint, { ...RAMP_FOOT, x: joint.x }, darkWood, 4);
    }
    drawLine({ ...RAMP_FOOT, x: top.x }, RAMP_FOOT, darkWood, 6);
    drawLine(top, RAMP_FOOT, wood, 6);
    for (let metres = 0; metres < RAMP_METRES; metres += 0.25) {
      drawLine(
        getRampPoint(slope, metres, 5),
        getRampPoint(slope, metres, metres % 1 ? 2 : -2),
        ink,
        0.5,
        0.7,
      );
    }
    drawBall(getRampPoint(slope, 0, 15), gold, BALL_RADIUS, hasTrial ? 0.3 : 1);
  },

  runTrial({ slope = 0, time = 0 }) {
    const distances = simulateRoll(slope, time);
    return {
      results: { distance: distances.at(-1) ?? 0 },
      durationSeconds: time,
      drawFrame({ drawBall, drawLine }, progress) {
        const waterLevel = { ...BEAKER_BASE, y: BEAKER_BASE.y - 14 * time * progress };
        drawLine(CLOCK_SPOUT, BEAKER_BASE, blue, 1, progress < 1 ? 0.8 : 0);
        drawLine(BEAKER_BASE, waterLevel, blue, 7);
        const stepCount = Math.round(progress * distances.length);
        distances.slice(0, stepCount).forEach((distance, index) => {
          const isCurrent = index + 1 === stepCount;
          if (isCurrent || (index + 1) % STEPS_PER_MARKER === 0) {
            const barBase = movePoint(GRAPH_ORIGIN, 0, (65 * index) / STEPS_PER_SECOND);
            const barTop = movePoint(barBase, -90, 16 * distance);
            drawLine(barBase, barTop, gold, 1, 0.35);
            drawBall(barTop, gold, 3);
            drawBall(getRampPoint(slope, distance, 15), gold, BALL_RADIUS, isCurrent ? 1 : 0.3);
          }
        });
      },
    };
  },
};
