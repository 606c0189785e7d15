import { basename } from 'node:path';

import { idSchema } from '@tawny/domain/content';
import { describeCoverPack, type World, WORLD_INDEX_PACK } from '@tawny/domain/worlds';
import { z } from 'zod';

import { pictureSchema } from './artwork/pictureSchema';
import { renderArtwork } from './artwork/renderArtwork';
import { checkLessonIds } from './checkLessonIds';
import { createPack, type PackBuilder } from '../packs/packBuilder';
import { compileSource } from '../sources/compileSource';
import type { SourceLocation } from '../sources/diagnostics';
import type { SourceNode } from '../sources/SourceNode';
import { listSelectedFiles } from '../sources/sourcePaths';
import {
  booleanSchema,
  limitCharacters,
  limitWords,
  numberSchema,
  proseSchema,
} from '../sources/sourceSchemas';

const WORLDS_DIRECTORY = 'worlds';
const COVER_FORMAT = { viewBox: '0 0 320 240', scale: 3 };

const worldSourceSchema = z.strictObject({
  title: limitCharacters(32),
  order: numberSchema,
  kind: idSchema,
  group: z.enum(['Space', 'Expeditions', 'Experiments', 'Puzzles', 'Patterns']),
  blurb: limitCharacters(60),
  about: limitWords(120),
  credit: proseSchema.optional(),
  needsNetwork: booleanSchema.default(false),
  needsSensors: booleanSchema.default(false),
  lessons: z.array(idSchema).min(1),
  cover: pictureSchema,
});

interface CompiledWorld {
  world: World;
  order: number;
  imageUri: string;
  lessonsLocation: SourceLocation;
}

async function compileWorld(root: SourceNode): Promise<CompiledWorld | undefined> {
  const id = basename(root.location.file, '.yaml');
  if (!idSchema.safeParse(id).success) {
    root.reportProblem('expected a file name such as deep-sea.yaml');
    return undefined;
  }
  const source = root.parseValue(worldSourceSchema);
  if (!source) {
    return undefined;
  }
  const { order, cover, lessons, ...fields } = source;
  const imageUri = await root
    .getChild('cover')
    .captureProblems(() => renderArtwork(cover, COVER_FORMAT));
  const world = { id, ...fields, lessonIds: lessons };
  const lessonsLocation = root.getChild('lessons').location;
  return imageUri === undefined ? undefined : { world, order, imageUri, lessonsLocation };
}

export const worldIndexBuilder: PackBuilder = {
  sourcePaths: [WORLDS_DIRECTORY],
  async buildPacks(context) {
    const files = listSelectedFiles(context, WORLDS_DIRECTORY);
    if (files.length === 0) {
      return { packs: [], summaryLines: [] };
    }
    const entries: CompiledWorld[] = [];
    for (const file of files) {
      const entry = await compileSource(context, file, compileWorld);
      if (entry) {
        await checkLessonIds(context, entry.world.lessonIds, entry.lessonsLocation);
        entries.push(entry);
      }
    }
    const worlds = entries
      .sort((left, right) => left.order - right.order)
      .map(({ world }) => world);
    const coverPacks = entries.map(({ world, imageUri, lessonsLocation }) =>
      createPack(describeCoverPack(world.id), { imageUri }, lessonsLocation.file),
    );
    return {
      packs: [createPack(WORLD_INDEX_PACK, { worlds }, WORLDS_DIRECTORY), ...coverPacks],
      summaryLines: [`Worlds: ${worlds.length}`],
    };
  },
};
