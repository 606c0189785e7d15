import { existsSync } from 'node:fs';
import { join } from 'node:path';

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
import { createPack, type PackBuilder } from '../../packs/packBuilder';
import { compileSource } from '../../sources/compileSource';
import type { SourceNode } from '../../sources/SourceNode';
import { limitWords, numberSchema, proseSchema } from '../../sources/sourceSchemas';
import { checkLessonIds } from '../checkLessonIds';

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

interface CompiledSky {
  sky: SkyPack;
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
  return { sky, images: await renderSkyImages(sky), cities: readCities() };
}

export const skyBuilder: PackBuilder = {
  sourcePaths: [SKY_FILE],
  async buildPacks(context) {
    const hasSource = existsSync(join(context.contentDirectory, SKY_FILE));
    const compiled = hasSource ? await compileSource(context, SKY_FILE, compileSky) : undefined;
    if (!compiled) {
      return { packs: [], summaryLines: [] };
    }
    const { sky, images, cities } = compiled;
    const lessonIds = [...sky.stars, ...sky.bodies].flatMap(({ lessonId }) => lessonId ?? []);
    await checkLessonIds(context, lessonIds, { file: SKY_FILE, line: 1 });
    return {
      packs: [
        createPack(SKY_PACK, sky, SKY_FILE),
        createPack(SKY_IMAGES_PACK, images, SKY_FILE),
        createPack(CITIES_PACK, { cities }, SKY_FILE),
      ],
      summaryLines: [
        `Sky: ${sky.stars.length} stars, ${sky.constellations.length} constellations, ${cities.length} cities`,
      ],
    };
  },
};
