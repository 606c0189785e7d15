import type { Coordinates, Vector } from '@tawny/domain/sky';
import type { EarthPack, LiveWeather } from '@tawny/domain/weather';

import { convertToGlobeVector, getGlobeRadius } from './globeGeometry';
import { GLOBE_SHADER, WIND_SHADERS } from './globeShaders';
import { encodeLayer, WEATHER_LAYERS, type WeatherLayer } from './weatherLayers';
import { WEATHER_RAMPS } from '../../theme';
import { createImageTexture, type LoadTextureSource } from '../gl/imageTexture';
import { createProgram, createScreenProgram, type Gl } from '../gl/program';
import { type Bitmap, createTexture, uploadBitmap } from '../gl/texture';
import { getOrbitRotation, type OrbitCamera } from '../worlds/orbitCamera';
import { convertToMatrix } from '../worlds/rotation';
import type { Stage } from '../worlds/stage';

const STREAK_COUNT = 2600;
const DOTS_PER_STREAK = 24;

export interface GlobeState extends OrbitCamera {
  weather?: LiveWeather;
  layer: WeatherLayer;
  sun: Vector;
  marker?: Coordinates;
  seconds: number;
}

function encodeRamp(colors: readonly string[]): Bitmap {
  const bytes = colors.flatMap((color) => [
    ...[1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16)),
    255,
  ]);
  return { width: colors.length, height: 1, pixels: new Uint8Array(bytes) };
}

function listStreakVertices(): number[] {
  const vertices: number[] = [];
  for (let index = 0; index < STREAK_COUNT * DOTS_PER_STREAK; index += 1) {
    vertices.push(
      Math.floor(index / DOTS_PER_STREAK),
      ((index % DOTS_PER_STREAK) + 1) / DOTS_PER_STREAK,
    );
  }
  return vertices;
}

export async function createGlobeRenderer(
  gl: Gl,
  stage: Stage,
  earth: EarthPack,
  loadTextureSource: LoadTextureSource,
): Promise<(state: GlobeState) => void> {
  const dayMap = createImageTexture(gl, await loadTextureSource(earth.dayMap));
  const nightMap = createImageTexture(gl, await loadTextureSource(earth.nightMap));
  const textures = { layerMap: createTexture(gl, gl.REPEAT), ramp: createTexture(gl) };
  const globe = createScreenProgram(gl, GLOBE_SHADER, { ...textures, dayMap, nightMap });
  const wind = createProgram(gl, {
    ...WIND_SHADERS,
    mode: gl.POINTS,
    vertices: listStreakVertices(),
    textures,
  });
  gl.enable(gl.BLEND);
  gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
  let uploadedState: GlobeState | undefined;

  return (state) => {
    if (state.layer !== uploadedState?.layer || state.weather !== uploadedState.weather) {
      uploadBitmap(gl, textures.layerMap, encodeLayer(state.weather, state.layer));
      uploadBitmap(gl, textures.ramp, encodeRamp(WEATHER_RAMPS[state.layer]));
      uploadedState = state;
    }
    const radius = getGlobeRadius(state, stage);
    const uniforms = {
      cameraToGlobe: convertToMatrix(getOrbitRotation(state)),
      halfSize: [stage.width / 2 / radius, stage.height / 2 / radius],
    };
    globe.drawVertices({
      ...uniforms,
      radius,
      sun: state.sun,
      marker: state.marker ? convertToGlobeVector(state.marker) : [0, 0, 0],
      layerWeights: WEATHER_LAYERS.map((layer) => Number(layer === state.layer)),
    });
    if (state.layer === 'Wind') {
      wind.drawVertices({
        ...uniforms,
        seconds: state.seconds,
        pixelRatio: gl.drawingBufferWidth / stage.width,
      });
    }
  };
}
