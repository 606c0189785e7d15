import { idSchema } from '@tawny/domain/content';
import {
  bodyNameSchema,
  CITIES_PACK,
  type City,
  SKY_IMAGES_PACK,
  SKY_PACK,
  type SkyImagesPack,
  type SkyPack,
} from '@tawny/domain/sky';
import { z } from 'zod';

import { readConstellations, readLineSegments, readStars } from './celestialData';
import { readCities } from './readCities';
import { renderSkyImages } from './renderSkyImages';
import { createPack } from '../../packs/packBuilder';
import type { SourceNode } from '../../sources/SourceNode';
import { limitWords, numberSchema, proseSchema } from '../../sources/sourceSchemas';
import { createSceneBuilder } from '../createSceneBuilder';

const SKY_FILE = 'scenes/sky.yaml';

const descriptionSchema = z.strictObject({
  summary: proseSchema,
  fact: limitWords(40),
  lessonId: idSchema,
});

const sourceSchema = z.strictObject({
  bodies: z.array(descriptionSchema.extend({ name: bodyNameSchema, colorIndex: numberSchema })),
  stars: z.record(z.string(), descriptionSchema),
  /** What each constellation depicts, by name. */
  constellations: z.record(z.string(), proseSchema),
});

interface CompiledSky extends SkyPack {
  images: SkyImagesPack;
  cities: City[];
}

function checkNames(node: SourceNode, objects: { name: string }[]): void {
  for (const key of node.keys.filter((name) => !objects.some((object) => object.name === name))) {
    node.getChild(key).reportProblem('the star catalogue has no such name');
  }
}

async function compileSky(root: SourceNode): Promise<CompiledSky | undefined> {
  const source = root.parseValue(sourceSchema);
  if (!source) {
    return undefined;
  }
  const stars = readStars().map((star) => ({ ...star, ...source.stars[star.name] }));
  const constellations = readConstellations().map((constellation) => ({
    ...constellation,
    summary: source.constellations[constellation.name] ?? constellation.summary,
  }));
  checkNames(root.getChild('stars'), stars);
  checkNames(root.getChild('constellations'), constellations);
  const sky = { stars, constellations, lineSegments: readLineSegments(), bodies: source.bodies };
  return { ...sky, images: await renderSkyImages(sky), cities: readCities() };
}

export const skyBuilder = createSceneBuilder<SkyPack, CompiledSky>({
  file: SKY_FILE,
  descriptor: SKY_PACK,
  compileScene: compileSky,
  listLessonIds: ({ stars, bodies }) =>
    [...stars, ...bodies].flatMap(({ lessonId }) => lessonId ?? []),
  createExtraPacks: ({ images, cities }) => [
    createPack(SKY_IMAGES_PACK, images, SKY_FILE),
    createPack(CITIES_PACK, { cities }, SKY_FILE),
  ],
});
