import type { Point } from '@tawny/domain/figures';

import type { DrawList } from './drawList';
import { interpolatePoint, movePoint } from './geometry';
import { getSpectralColor } from './getSpectralColor';
import type { Simulation } from './simulation';
import { getPrismCorners, type Prism, tracePrism } from './tracePrism';
import { EXPERIMENT_COLORS, type Rgb } from '../../theme/labColors';

const { blue, steel, white } = EXPERIMENT_COLORS;

const MIN_WAVELENGTH_NM = 400;
const MAX_WAVELENGTH_NM = 700;
const SLIT_BANDWIDTH_NM = 4;
const BOARD_DISTANCE = 185;
const SLIT_TO_PRISM_DISTANCE = 30;
const SCREEN_DISTANCE = 120;

function arrangePrisms(incidence: number, wavelengthNm: number): [Prism, Prism] {
  const first = { entry: { x: 62, y: 72 }, heading: -44, incidence, sideLength: 84 };
  const { exit, heading } = tracePrism(first, wavelengthNm);
  return [
    first,
    {
      entry: movePoint(exit, heading, BOARD_DISTANCE + SLIT_TO_PRISM_DISTANCE),
      heading,
      incidence,
      sideLength: 52,
    },
  ];
}

function measureSpread(prism: Prism, minWavelengthNm: number, maxWavelengthNm: number): number {
  return tracePrism(prism, minWavelengthNm).heading - tracePrism(prism, maxWavelengthNm).heading;
}

function getScalePoint(wavelengthNm: number, y: number): Point {
  return { x: 30 + 0.6 * (wavelengthNm - MIN_WAVELENGTH_NM), y };
}

function drawBeam({ drawLine }: DrawList, start: Point, end: Point, color: Rgb): void {
  drawLine(start, end, { color, radius: 5, opacity: 0.45, blur: 6 });
  drawLine(start, end, { color, radius: 1.6 });
}

function drawPrism({ drawLine, drawTriangle }: DrawList, prism: Prism): void {
  const [apex, left, right] = getPrismCorners(prism);
  drawTriangle([apex, left, right], { color: blue, opacity: 0.16 });
  drawTriangle([apex, left, interpolatePoint(left, right, 0.3)], { color: white, opacity: 0.1 });
  drawLine(apex, left, { color: white, radius: 0.8, opacity: 0.9 });
  drawLine(apex, right, { color: blue, radius: 0.8 });
  drawLine(left, right, { color: blue, radius: 0.8, opacity: 0.6 });
}

export const newtonPrism: Simulation = {
  shaderSource: `
vec3 shadeScene(vec2 point, vec3 color) {
  float plankIndex = floor(point.x / 45.);
  float grain = .8 + .3 * sampleNoise(vec3(point / vec2(2.2, 90), plankIndex));
  vec3 panelling = vec3(.24, .15, .13) * (grain - .45 * getCoverage(measureGrid(point.x, 45.) - .6));
  color = mix(vec3(.035, .03, .06), panelling, .1 + .8 * getGlow(point, vec2(110, 90), 200.));
  float cardDistance = measureBox(point, vec2(120, 285), vec2(99, 22), 6.);
  color = mix(color, vec3(.45, .3, .18), getCoverage(cardDistance - 1.5));
  return mix(color, vec3(.02, .02, .04), getCoverage(cardDistance));
}`,

  drawApparatus(drawList, { incidence = 0, wavelength = 0 }) {
    const { drawLine, drawTriangle } = drawList;
    const [first, second] = arrangePrisms(incidence, wavelength);
    let previousEnd: Point | undefined;
    for (let bandNm = MIN_WAVELENGTH_NM; bandNm <= MAX_WAVELENGTH_NM; bandNm += SLIT_BANDWIDTH_NM) {
      const { exit, heading } = tracePrism(first, bandNm);
      const end = movePoint(exit, heading, BOARD_DISTANCE);
      const color = getSpectralColor(bandNm);
      drawLine(exit, end, { color, radius: 6, opacity: 0.012, blur: 12 });
      drawTriangle([exit, end, previousEnd ?? end], { color, opacity: 0.95 });
      drawLine(getScalePoint(bandNm, 272), getScalePoint(bandNm, 298), { color, radius: 1.7 });
      previousEnd = end;
    }
    drawLine(getScalePoint(wavelength, 265), getScalePoint(wavelength, 305), {
      color: white,
      radius: 1.5,
    });
    drawBeam(drawList, movePoint(first.entry, first.heading, -400), first.entry, white);
    drawLine(first.entry, tracePrism(first, wavelength).exit, {
      color: white,
      radius: 1.6,
      opacity: 0.7,
    });
    const slit = movePoint(tracePrism(first, wavelength).exit, second.heading, BOARD_DISTANCE);
    for (const heading of [second.heading - 90, second.heading + 90]) {
      drawLine(movePoint(slit, heading, 5), movePoint(slit, heading, 62), {
        color: steel,
        radius: 3.5,
      });
    }
    drawPrism(drawList, first);
    drawPrism(drawList, second);
  },

  runTrial({ incidence = 0, wavelength = 0 }) {
    const [first, second] = arrangePrisms(incidence, wavelength);
    const { exit, heading } = tracePrism(second, wavelength);
    const screenPoint = movePoint(exit, heading, SCREEN_DISTANCE);
    const segments = [
      [movePoint(second.entry, second.heading, -SLIT_TO_PRISM_DISTANCE), second.entry],
      [second.entry, exit],
      [exit, screenPoint],
    ] as const;
    const color = getSpectralColor(wavelength);
    return {
      results: {
        deviation: heading - second.heading,
        whiteSpread: measureSpread(first, MIN_WAVELENGTH_NM, MAX_WAVELENGTH_NM),
        bandSpread: measureSpread(
          second,
          wavelength - SLIT_BANDWIDTH_NM / 2,
          wavelength + SLIT_BANDWIDTH_NM / 2,
        ),
      },
      durationSeconds: 1.2,
      drawFrame(drawList, progress) {
        drawList.drawLine(
          movePoint(screenPoint, heading + 90, -26),
          movePoint(screenPoint, heading + 90, 26),
          {
            color: white,
            radius: 2.5,
            opacity: 0.85,
          },
        );
        segments.slice(0, Math.ceil(progress * segments.length)).forEach(([start, end], index) => {
          drawBeam(
            drawList,
            start,
            interpolatePoint(start, end, progress * segments.length - index),
            color,
          );
        });
        drawList.drawLine(screenPoint, screenPoint, {
          color,
          radius: 10,
          opacity: Math.floor(progress),
          blur: 12,
        });
      },
    };
  },
};
