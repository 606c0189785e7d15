import { idSchema } from '@tawny/domain/content';
import { type Puzzle, PUZZLE_PACK, puzzleKindSchema, type PuzzleSet } from '@tawny/domain/puzzles';
import { z } from 'zod';

import { compileGrid } from './compileGrid';
import type { SourceNode } from '../../sources/SourceNode';
import { limitCharacters, limitWords, textSchema } from '../../sources/sourceSchemas';
import { pictureSchema } from '../artwork/pictureSchema';
import { renderArtwork } from '../artwork/renderArtwork';
import { compileItems } from '../compileItems';
import { createSceneBuilder } from '../createSceneBuilder';
import { requireUnique } from '../requireUnique';

const BACKGROUND_FORMAT = { viewBox: '0 0 360 360', scale: 2 };
const SPRITE_FORMAT = { viewBox: '0 0 100 100', scale: 2.5, alphaQuality: 80 };

const setSchema = z.strictObject({
  kind: puzzleKindSchema,
  title: limitCharacters(16),
  rules: limitWords(30),
  background: pictureSchema,
  sprite: textSchema,
  puzzles: z
    .array(z.strictObject({ id: idSchema, title: limitCharacters(24), grid: textSchema }))
    .min(1)
    .superRefine(requireUnique('id')),
});

const sourceSchema = z.array(setSchema).min(1).superRefine(requireUnique('kind'));

async function compileSet(
  source: z.infer<typeof setSchema>,
  node: SourceNode,
): Promise<PuzzleSet | undefined> {
  const puzzles = await compileItems(
    node.getChild('puzzles'),
    source.puzzles,
    ({ id, title, grid }): Puzzle => ({
      id: `${source.kind}-${id}`,
      title,
      ...compileGrid(source.kind, grid),
    }),
  );
  return (
    puzzles && {
      ...source,
      puzzles,
      backgroundUri: await renderArtwork(source.background, BACKGROUND_FORMAT),
      spriteUri: await renderArtwork(source.sprite, SPRITE_FORMAT),
    }
  );
}

export const puzzleBuilder = createSceneBuilder({
  file: 'scenes/puzzles.yaml',
  descriptor: PUZZLE_PACK,
  async compileScene(root) {
    const sets = await compileItems(root, root.parseValue(sourceSchema), compileSet);
    return sets && { sets };
  },
});
