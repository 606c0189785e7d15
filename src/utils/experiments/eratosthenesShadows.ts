import type { Point } from '@tawny/domain/figures';
import { RADIANS_PER_DEGREE } from '@tawny/domain/math';

import { interpolatePoint, movePoint } from './geometry';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS } from '../../theme/labColors';

const { gold, ink, orange, white } = EXPERIMENT_COLORS;

const EARTH_RADIUS_KM = 6371;
const STICK_HEIGHT_MM = 1000;
const GLOBE_CENTER = { x: 150, y: 226 };
const GLOBE_RADIUS = 122;
const DRAWN_STICK_HEIGHT = 34;
const SUN_Y = 30;
const INSET_STICK_BASE = { x: 288, y: 84 };
const INSET_STICK_HEIGHT = 56;

function getCentralAngle(baselineKm: number): number {
  return baselineKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
}

/** Follows the sunbeam past a stick's tip to the sphere, and returns the central angle where it lands. */
function castShadow(stickAngle: number, relativeHeight: number): number {
  return (
    Math.asin((1 + relativeHeight) * Math.sin(stickAngle * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

function getGlobePoint(angle: number, height = 0): Point {
  return movePoint(GLOBE_CENTER, angle - 90, GLOBE_RADIUS + height);
}

export const eratosthenesShadows: Simulation = {
  shaderSource: `
vec3 shadeScene(vec2 point, vec3 color) {
  vec2 disc = (point - vec2(${GLOBE_CENTER.x}, ${GLOBE_CENTER.y})) / ${GLOBE_RADIUS}.;
  vec3 normal = vec3(disc, sqrt(max(1. - dot(disc, disc), 0.)));
  float height = .7 * sampleNoise(normal * 2.6) + .3 * sampleNoise(normal * 8.) + .5 * smoothstep(.6, 1., .3 * disc.x - disc.y);
  vec3 land = mix(vec3(.25, .55, .3), vec3(.9, .74, .45), smoothstep(.55, .8, height));
  vec3 ground = mix(vec3(.08, .32, .68), land, smoothstep(.54, .55, height));
  float daylight = .22 + .78 * smoothstep(-.35, .7, -disc.y);
  color += vec3(.3, .2, .06) * exp(-max(point.y, 0.) / 70.) + vec3(.2, .45, .9) * daylight * exp(14. * min(1. - length(disc), 0.));
  color = mix(color, mix(vec3(.2, .45, .75), vec3(.36, .25, .12), step(88., point.y)), getCoverage(measureBox(point, vec2(306, 69), vec2(52, 53), 12.)));
  return mix(ground * daylight, color, smoothstep(.995, 1.005, length(disc)));
}`,

  drawApparatus({ drawLine }, { baseline = 0 }) {
    for (const angle of [0, getCentralAngle(baseline)]) {
      drawLine(getGlobePoint(angle), getGlobePoint(angle, DRAWN_STICK_HEIGHT), {
        color: angle ? orange : white,
        radius: 2,
      });
    }
    drawLine({ x: 276, y: 88 }, { x: 342, y: 88 }, { color: gold, radius: 5 });
    drawLine(INSET_STICK_BASE, movePoint(INSET_STICK_BASE, -90, INSET_STICK_HEIGHT), {
      color: orange,
      radius: 2,
    });
  },

  runTrial({ baseline = 0 }) {
    const stickAngle = getCentralAngle(baseline);
    const radiusMm = EARTH_RADIUS_KM * 1e6;
    const shadowArc = castShadow(stickAngle, STICK_HEIGHT_MM / radiusMm) - stickAngle;
    const shadowMm = Math.round(shadowArc * RADIANS_PER_DEGREE * radiusMm);
    const angle = Math.atan(shadowMm / STICK_HEIGHT_MM) / RADIANS_PER_DEGREE;
    const shadows = [
      { base: getGlobePoint(0), tip: getGlobePoint(0, DRAWN_STICK_HEIGHT), end: getGlobePoint(0) },
      {
        base: getGlobePoint(stickAngle),
        tip: getGlobePoint(stickAngle, DRAWN_STICK_HEIGHT),
        end: getGlobePoint(castShadow(stickAngle, DRAWN_STICK_HEIGHT / GLOBE_RADIUS)),
      },
      {
        base: INSET_STICK_BASE,
        tip: movePoint(INSET_STICK_BASE, -90, INSET_STICK_HEIGHT),
        end: movePoint(INSET_STICK_BASE, 0, (INSET_STICK_HEIGHT * shadowMm) / STICK_HEIGHT_MM),
      },
    ];
    return {
      results: { shadowMm, angle },
      durationSeconds: 2.5,
      drawFrame({ drawLine, drawTriangle }, progress) {
        const opacity = Math.min(3 * progress, 1);
        const sectorCount = ((1.5 * progress - 0.5) * 360) / stickAngle;
        for (let index = 0; index < sectorCount; index++) {
          drawLine(GLOBE_CENTER, getGlobePoint(index * stickAngle), {
            color: white,
            radius: 0.35,
            opacity: 0.35,
          });
        }
        drawTriangle([GLOBE_CENTER, getGlobePoint(0), getGlobePoint(stickAngle)], {
          color: orange,
          opacity: 0.8 * opacity,
        });
        for (const { base, tip, end } of shadows) {
          const source = tip.y < 2 * SUN_Y ? tip : { x: tip.x, y: SUN_Y };
          drawTriangle([base, tip, end], { color: ink, opacity: 0.7 * opacity });
          drawLine(base, end, { color: ink, radius: 2, opacity });
          drawLine(source, interpolatePoint(source, end, 3 * progress), {
            color: gold,
            radius: 0.9,
          });
        }
      },
    };
  },
};
