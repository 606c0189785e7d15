import type { SkyImagesPack, SkyPack, Vector } from '@tawny/domain/sky';

import { getCameraRotation } from './skyCamera';
import {
  BACKGROUND_SHADER,
  FOREGROUND_SHADER,
  LABEL_SHADERS,
  LINE_SHADERS,
  STAR_SHADERS,
} from './skyShaders';
import { convertToEquatorial, type SkySnapshot, type SkyState } from './skySnapshot';
import { hasDisc, listLabelVertices, listLineVertices, listStarVertices } from './skyVertices';
import { createImageTexture, type LoadTextureSource } from '../gl/imageTexture';
import { createProgram, createScreenProgram, type Gl, type Uniforms } from '../gl/program';
import { convertToMatrix, invertRotation, multiplyRotations } from '../worlds/rotation';
import type { Stage } from '../worlds/stage';

const NO_DIRECTION: Vector = [0, 0, 0];

interface SkyResources {
  sky: SkyPack;
  images: SkyImagesPack;
  loadTextureSource: LoadTextureSource;
}

function getUniforms(
  { camera, snapshot, selection, labelScale }: SkyState,
  stage: Stage,
): Uniforms {
  const { bodies, equatorialToLocal } = snapshot;
  const findDirection = (name: string): Vector =>
    bodies.find((body) => body.name === name)?.direction ?? NO_DIRECTION;
  return {
    cameraToEquatorial: convertToMatrix(
      multiplyRotations(invertRotation(equatorialToLocal), getCameraRotation(camera)),
    ),
    halfSize: [stage.width / 2, stage.height / 2],
    focalLength: camera.focalLength,
    labelScale,
    zenith: convertToEquatorial([0, 0, 1], equatorialToLocal),
    sun: findDirection('Sun'),
    moon: findDirection('Moon'),
    selection: selection?.direction ?? NO_DIRECTION,
  };
}

/** The stars are uploaded once and projected by the GPU, so a frame only sets uniforms. */
export async function createSkyRenderer(
  gl: Gl,
  stage: Stage,
  { sky, images, loadTextureSource }: SkyResources,
): Promise<(state: SkyState) => void> {
  const milkyWay = createImageTexture(gl, await loadTextureSource(images.milkyWay));
  const labelAtlas = createImageTexture(gl, await loadTextureSource(images.labelAtlas));
  gl.generateMipmap(gl.TEXTURE_2D);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR_MIPMAP_LINEAR);

  const planets = createProgram(gl, { ...STAR_SHADERS, mode: gl.POINTS, vertices: [] });
  const labels = createProgram(gl, {
    ...LABEL_SHADERS,
    mode: gl.TRIANGLES,
    vertices: [],
    textures: { labelAtlas },
  });
  const layers = [
    createScreenProgram(gl, BACKGROUND_SHADER, { milkyWay }),
    createProgram(gl, {
      ...LINE_SHADERS,
      mode: gl.TRIANGLES,
      vertices: listLineVertices(sky.lineSegments),
    }),
    createProgram(gl, { ...STAR_SHADERS, mode: gl.POINTS, vertices: listStarVertices(sky.stars) }),
    planets,
    createScreenProgram(gl, FOREGROUND_SHADER),
    labels,
  ];
  // Colours are premultiplied, so a layer with an alpha of 0 adds light.
  gl.enable(gl.BLEND);
  gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
  let uploadedSnapshot: SkySnapshot | undefined;

  return (state) => {
    if (state.snapshot !== uploadedSnapshot) {
      planets.setVertices(listStarVertices(state.snapshot.bodies.filter((body) => !hasDisc(body))));
      labels.setVertices(listLabelVertices(images, state.snapshot));
      uploadedSnapshot = state.snapshot;
    }
    gl.colorMask(true, true, true, true);
    gl.clear(gl.COLOR_BUFFER_BIT);
    gl.colorMask(true, !state.isNightMode, !state.isNightMode, true);
    const uniforms = {
      ...getUniforms(state, stage),
      pixelRatio: gl.drawingBufferWidth / stage.width,
    };
    layers.forEach((layer) => layer.drawVertices(uniforms));
  };
}
