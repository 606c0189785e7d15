import type { Point } from '@tawny/domain/figures';
import { createRandom } from '@tawny/domain/random';

import { interpolatePoint } from './geometry';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS, type Rgb } from '../../theme/labColors';

/** The two parents' alleles, by the value of the `cross` slider. Y, for yellow, is dominant. */
const CROSSES = ['YYyy', 'YyYy', 'Yyyy'];
const PEA_RADIUS = 3.6;
const PEAS_PER_ROW = 18;
const YELLOW_JAR_LEFT = 37;
const GREEN_JAR_LEFT = 197;
const JAR_BOTTOM = 319;
/** The fraction of a trial for which one pea is moving. */
const FLIGHT_FRACTION = 0.25;

function getAlleles(cross: number, firstIndex: number, secondIndex: number): string {
  const alleles = CROSSES[cross] ?? '';
  return alleles.charAt(firstIndex) + alleles.charAt(secondIndex);
}

function getSeedColor(alleles: string): Rgb {
  return alleles.includes('Y') ? EXPERIMENT_COLORS.gold : EXPERIMENT_COLORS.green;
}

/** The centre of a cell of the Punnett square. */
function getCellCenter(eggIndex: number, pollenIndex: number): Point {
  return { x: 160 + 40 * (pollenIndex - 2), y: 62 + 40 * eggIndex };
}

function getJarPosition(jarLeft: number, index: number): Point {
  const row = Math.floor(index / PEAS_PER_ROW);
  return {
    x: jarLeft + PEA_RADIUS * (2 * (index % PEAS_PER_ROW) + (row % 2)),
    y: JAR_BOTTOM - row * PEA_RADIUS * Math.sqrt(3),
  };
}

export const mendelPeas: Simulation = {
  shaderSource: `
vec3 shadeScene(vec2 point, vec3 color) {
  float foliage = smoothstep(.4, .7, sampleNoise(vec3(point / 34., 0)));
  float trellis = getCoverage(min(measureGrid(point.x + point.y, 52.), measureGrid(point.x - point.y, 52.)) - 2.);
  vec3 garden = mix(vec3(.06, .2, .17) + vec3(.02, .07, .02) * foliage, vec3(.2, .3, .2), .6 * trellis);
  color = mix(vec3(.025, .06, .075), garden, getGlow(point, vec2(180, 130), 270.));
  float cardDistance = measureBox(point, vec2(174, 75), vec2(57), 10.);
  float jarDistance = measureBox(vec2(abs(point.x - 180.), point.y), vec2(80, 245.5), vec2(69, 79.5), 9.);
  color = mix(color, vec3(.03, .07, .1), .75 * getCoverage(min(cardDistance, jarDistance)));
  return shadeBench(point, 326., color);
}`,

  drawApparatus({ drawBall }, { cross = 0 }, hasTrial) {
    drawBall({ x: 50, y: 104 }, { color: getSeedColor(getAlleles(cross, 0, 1)), radius: 13 });
    drawBall({ x: 310, y: 104 }, { color: getSeedColor(getAlleles(cross, 2, 3)), radius: 13 });
    for (const eggIndex of [0, 1]) {
      for (const pollenIndex of [2, 3]) {
        const center = getCellCenter(eggIndex, pollenIndex);
        const alleles = getAlleles(cross, eggIndex, pollenIndex);
        drawBall({ ...center, x: 128 }, { color: getSeedColor(alleles.charAt(0)), radius: 5 });
        drawBall({ ...center, y: 30 }, { color: getSeedColor(alleles.charAt(1)), radius: 5 });
        drawBall(center, { color: getSeedColor(alleles), radius: 12, opacity: Number(hasTrial) });
      }
    }
  },

  runTrial({ cross = 0, seeds = 0 }, seed) {
    const random = createRandom(seed);
    const counts = { yellow: 0, green: 0 };
    const peas = Array.from({ length: seeds }, () => {
      const eggIndex = random.drawInteger(0, 1);
      const pollenIndex = random.drawInteger(2, 3);
      const alleles = getAlleles(cross, eggIndex, pollenIndex);
      const end = alleles.includes('Y')
        ? getJarPosition(YELLOW_JAR_LEFT, counts.yellow++)
        : getJarPosition(GREEN_JAR_LEFT, counts.green++);
      return { start: getCellCenter(eggIndex, pollenIndex), end, color: getSeedColor(alleles) };
    });
    return {
      results: counts,
      durationSeconds: 3,
      drawFrame({ drawBall }, progress) {
        peas.forEach(({ start, end, color }, index) => {
          const fraction = (progress - ((1 - FLIGHT_FRACTION) * index) / seeds) / FLIGHT_FRACTION;
          if (fraction > 0) {
            const { x } = interpolatePoint(start, end, 1.6 * fraction);
            const { y } = interpolatePoint(start, end, fraction ** 2);
            drawBall({ x, y }, { color, radius: PEA_RADIUS });
          }
        });
      },
    };
  },
};
