import { createFractionSource } from '@tawny/domain/random';

import { getSpectralColor } from './getSpectralColor';
import type { Simulation } from './simulation';
import { EXPERIMENT_COLORS } from '../../theme/labColors';

const SCREEN_DISTANCE_MM = 1000;
const SCREEN_HALF_WIDTH_MM = 12;
const SLIT_WIDTH_MM = 0.03;
const PHOTON_COUNT = 2000;
const BINS_PER_MM = 10;
const NM_PER_MM = 1e6;
/** The range in which the fringe spacing is searched. */
const MIN_SPACING_MM = 0.8;
const MAX_SPACING_MM = 6;
const SPACING_STEP_MM = 0.01;
const SCREEN_UNITS_PER_MM = 160 / SCREEN_HALF_WIDTH_MM;
const BARRIER_UNITS_PER_MM = 200;
const CENTER_X = 180;
const BARRIER_Y = 290;
const SCREEN_Y = 100;

/** Adds the two slits' amplitudes in the far field. Returns a probability from 0 to 1. */
function getDetectionProbability(positionMm: number, gapMm: number, wavelengthMm: number): number {
  const phasePerMm =
    (2 * Math.PI * positionMm) / (wavelengthMm * Math.hypot(positionMm, SCREEN_DISTANCE_MM));
  const edgePhase = (phasePerMm * SLIT_WIDTH_MM) / 2;
  const slitAmplitude = edgePhase === 0 ? 1 : Math.sin(edgePhase) / edgePhase;
  const phase = phasePerMm * gapMm;
  return ((slitAmplitude * Math.hypot(1 + Math.cos(phase), Math.sin(phase))) / 2) ** 2;
}

/** Returns the period of the cosine that correlates best with the detections. */
function measureFringeSpacing(positionsMm: number[]): number {
  const binCounts = new Array<number>(SCREEN_HALF_WIDTH_MM * BINS_PER_MM + 1).fill(0);
  for (const positionMm of positionsMm) {
    const binIndex = Math.round(Math.abs(positionMm) * BINS_PER_MM);
    binCounts[binIndex] = (binCounts[binIndex] ?? 0) + 1;
  }
  let best = { spacingMm: 0, correlation: 0 };
  for (let spacingMm = MIN_SPACING_MM; spacingMm < MAX_SPACING_MM; spacingMm += SPACING_STEP_MM) {
    const phasePerBin = (2 * Math.PI) / (spacingMm * BINS_PER_MM);
    const correlation = binCounts.reduce(
      (sum, count, index) => sum + count * Math.cos(index * phasePerBin),
      0,
    );
    if (correlation > best.correlation) {
      best = { spacingMm, correlation };
    }
  }
  return best.spacingMm;
}

export const doubleSlit: Simulation = {
  // The drawn wavelength is scaled so that the paraxial waves' maxima meet the fringes on the screen.
  shaderSource: `
uniform float gap, wavelength, progress;
uniform vec3 lightColor;
vec2 getWave(float across, float along) {
  float path = along + across * across / (2. * along);
  float drawnWavelength = wavelength * ${(SCREEN_UNITS_PER_MM * BARRIER_UNITS_PER_MM) / 1000 / (BARRIER_Y - SCREEN_Y)};
  float phase = 6.2832 * path / drawnWavelength - 70. * progress;
  return vec2(cos(phase), sin(phase)) * exp(-1.1 * across * across / (along * along)) * step(path, 1500. * progress);
}
vec3 shadeOpticalTable(vec2 point, vec3 color) {
  float hole = getCoverage(length(vec2(measureGrid(point.x, 20.), measureGrid(point.y, 20.))) - 1.3);
  vec3 spill = .2 * lightColor * getGlow(point, vec2(${CENTER_X}, ${BARRIER_Y}), 95.);
  return (1.25 * color + spill) * (1. - .5 * hole);
}
vec3 shadeScreen(vec2 point, vec3 color) {
  float edgeDistance = measureBox(point, vec2(${CENTER_X}, 62.5), vec2(164, 37.5), 5.);
  float millimetreLine = getCoverage(measureGrid(point.x - ${CENTER_X}., ${SCREEN_UNITS_PER_MM}));
  return mix(color, vec3(.01, .015, .03) + .16 * millimetreLine, getCoverage(edgeDistance));
}
vec3 shadeScene(vec2 point, vec3 color) {
  color = shadeOpticalTable(point, color);
  if (point.y < ${SCREEN_Y}.) return shadeScreen(point, color);
  float along = max(${BARRIER_Y}. - point.y, .001), halfGap = gap * ${BARRIER_UNITS_PER_MM / 2}.;
  // Before a trial, only the first ripples leave each slit.
  float slitDistance = length(vec2(abs(point.x - ${CENTER_X}.) - halfGap, along));
  color += lightColor * (.4 + .4 * cos(slitDistance)) * along / slitDistance * exp(-slitDistance / 24. - 30. * progress);
  vec2 wave = getWave(point.x - ${CENTER_X}. - halfGap, along) + getWave(point.x - ${CENTER_X}. + halfGap, along);
  return color + (.15 + .85 * lightColor) * (.16 * max(wave.x, 0.) + .05 * dot(wave, wave));
}`,

  getUniforms({ settings: { gap = 0, wavelength = 0 }, progress }) {
    return { gap, wavelength, progress, lightColor: getSpectralColor(wavelength) };
  },

  drawApparatus({ drawLine, drawTriangle }, { gap = 0, wavelength = 0 }) {
    const color = getSpectralColor(wavelength);
    const halfGap = (gap * BARRIER_UNITS_PER_MM) / 2;
    drawTriangle(
      [
        { x: CENTER_X, y: 334 },
        { x: CENTER_X - 60, y: BARRIER_Y },
        { x: CENTER_X + 60, y: BARRIER_Y },
      ],
      { color, opacity: 0.35 },
    );
    for (const side of [-1, 1]) {
      const slit = { x: CENTER_X + side * halfGap, y: BARRIER_Y };
      drawLine(
        { ...slit, x: CENTER_X },
        { ...slit, x: slit.x - side * 5 },
        { color: EXPERIMENT_COLORS.steel, radius: 2.5 },
      );
      drawLine(
        { ...slit, x: slit.x + side * 5 },
        { ...slit, x: side * 1000 },
        { color: EXPERIMENT_COLORS.steel, radius: 2.5 },
      );
      drawLine(slit, slit, { color, radius: 5, opacity: 1, blur: 6 });
    }
  },

  runTrial({ gap = 0, wavelength = 0 }, seed) {
    const drawFraction = createFractionSource(seed);
    const positionsMm = Array.from({ length: PHOTON_COUNT }, () => {
      let positionMm: number;
      do {
        positionMm = (2 * drawFraction() - 1) * SCREEN_HALF_WIDTH_MM;
      } while (drawFraction() > getDetectionProbability(positionMm, gap, wavelength / NM_PER_MM));
      return positionMm;
    });
    const points = positionsMm.map((positionMm) => ({
      x: CENTER_X + positionMm * SCREEN_UNITS_PER_MM,
      y: SCREEN_Y - 5 - 66 * drawFraction(),
    }));
    const photonStyle = { color: getSpectralColor(wavelength), radius: 1 };
    return {
      results: { spacing: measureFringeSpacing(positionsMm) },
      durationSeconds: 4,
      drawFrame({ drawBall }, progress) {
        // The first photons arrive slowly enough to be seen one by one.
        points
          .slice(0, PHOTON_COUNT * progress ** 3)
          .forEach((point) => drawBall(point, photonStyle));
      },
    };
  },
};
