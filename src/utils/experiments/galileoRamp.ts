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
const RAMP_METERS = 7.4;
const UNITS_PER_METER = 44;
const BALL_RADIUS = 9;
const RAMP_RADIUS = 6;
const BALL_CENTER_HEIGHT = RAMP_RADIUS + BALL_RADIUS;
const RAMP_FOOT = { x: 342, y: 322 };
const CLOCK_SPOUT = { x: 52, y: 52 };
const BEAKER_BASE = { x: 52, y: 103 };
const GRAPH_ORIGIN = { x: 205, y: 140 };

/** Returns the distance in meters after each time step, for a ball that rolls without slipping. */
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

function getRampPoint(slope: number, meters: number, height: number): Point {
  return movePoint(
    movePoint(RAMP_FOOT, slope, (meters - RAMP_METERS) * UNITS_PER_METER),
    slope - 90,
    height,
  );
}

export const galileoRamp: Simulation = {
  shaderSource: `
vec3 shadeStoneWall(vec2 point) {
  float rowIndex = floor(point.y / 26.), x = point.x + 29. * rowIndex;
  float mortar = getCoverage(min(measureGrid(x, 58.), measureGrid(point.y, 26.)) - .6);
  vec3 stone = vec3(.36, .25, .2) * (.86 + .2 * hashCell(vec3(floor(x / 58.), rowIndex, 0)) - .3 * mortar);
  return mix(vec3(.05, .045, .08), stone, .12 + .75 * getGlow(point, vec2(110, 130), 210.));
}
vec3 shadeScene(vec2 point, vec3 color) {
  float slateDistance = measureBox(point, vec2(275, 89), vec2(77, 78), 4.);
  vec2 graphPoint = point - vec2(${GRAPH_ORIGIN.x}, ${GRAPH_ORIGIN.y});
  float gridLine = getCoverage(min(measureGrid(graphPoint.x, 13.), measureGrid(graphPoint.y, 16.)));
  color = shadeStoneWall(point) * (1. - .5 * exp(-max(slateDistance, 0.) / 9.));
  color = mix(color, vec3(.55, .35, .2), getCoverage(slateDistance - 4.));
  color = mix(color, vec3(.07, .13, .14) + .1 * gridLine, getCoverage(slateDistance));
  return shadeBench(point, 328., color);
}`,

  drawApparatus({ drawBall, drawLine, drawTriangle }, { slope = 0 }, hasTrial) {
    const top = getRampPoint(slope, 0, 0);
    drawTriangle([top, RAMP_FOOT, { ...RAMP_FOOT, x: top.x }], { color: ink, opacity: 0.55 });
    for (const meters of [0, 2, 4, 6]) {
      const joint = getRampPoint(slope, meters, 0);
      drawLine(joint, { ...RAMP_FOOT, x: joint.x }, { color: darkWood, radius: 4 });
    }
    drawLine({ ...RAMP_FOOT, x: top.x }, RAMP_FOOT, { color: darkWood, radius: 6 });
    drawLine(top, RAMP_FOOT, { color: wood, radius: RAMP_RADIUS });
    for (let meters = 0; meters < RAMP_METERS; meters += 0.25) {
      drawLine(getRampPoint(slope, meters, 5), getRampPoint(slope, meters, meters % 1 ? 2 : -2), {
        color: ink,
        radius: 0.5,
        opacity: 0.7,
      });
    }
    drawBall(getRampPoint(slope, 0, BALL_CENTER_HEIGHT), {
      color: gold,
      radius: BALL_RADIUS,
      opacity: hasTrial ? 0.3 : 1,
    });
  },

  runTrial({ slope = 0, time = 0 }) {
    const distances = simulateRoll(slope, time);
    return {
      results: { distance: distances.at(-1) ?? 0 },
      durationSeconds: time,
      drawFrame({ drawBall, drawLine }, progress) {
        const waterLevel = { ...BEAKER_BASE, y: BEAKER_BASE.y - 14 * time * progress };
        drawLine(CLOCK_SPOUT, BEAKER_BASE, {
          color: blue,
          radius: 1,
          opacity: progress < 1 ? 0.8 : 0,
        });
        drawLine(BEAKER_BASE, waterLevel, { color: blue, radius: 7 });
        const stepCount = Math.round(progress * distances.length);
        distances.slice(0, stepCount).forEach((distance, index) => {
          const isCurrent = index + 1 === stepCount;
          if (isCurrent || (index + 1) % STEPS_PER_MARKER === 0) {
            const barBase = movePoint(GRAPH_ORIGIN, 0, (65 * index) / STEPS_PER_SECOND);
            const barTop = movePoint(barBase, -90, 16 * distance);
            drawLine(barBase, barTop, { color: gold, radius: 1, opacity: 0.35 });
            drawBall(barTop, { color: gold, radius: 3 });
            drawBall(getRampPoint(slope, distance, BALL_CENTER_HEIGHT), {
              color: gold,
              radius: BALL_RADIUS,
              opacity: isCurrent ? 1 : 0.3,
            });
          }
        });
      },
    };
  },
};
