import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';

export const puzzleKindSchema = z.enum(['queens', 'nonogram', 'lights']);

const puzzleSchema = z.object({
  id: idSchema,
  kind: puzzleKindSchema,
  title: z.string(),
  /** The side of the square grid, in cells. */
  size: z.int().positive(),
  /** Row by row. Queens: the region index. Nonogram: 1 if filled. Lights: 1 if initially lit. */
  cells: z.array(z.int()),
  /** The indices of the cells to select. */
  solution: z.array(z.int()),
});

const puzzleSetSchema = z.object({
  title: z.string(),
  rules: z.string(),
  backgroundUri: z.string(),
  /** The picture of a queen, a filled cell or a light. */
  spriteUri: z.string(),
  puzzles: z.tuple([puzzleSchema], puzzleSchema),
});

const puzzlePackSchema = z.object({ sets: z.tuple([puzzleSetSchema], puzzleSetSchema) });

export type PuzzlePack = z.infer<typeof puzzlePackSchema>;
export type PuzzleKind = z.infer<typeof puzzleKindSchema>;
export type Puzzle = z.infer<typeof puzzleSchema>;
export type PuzzleGrid = Pick<Puzzle, 'size' | 'cells'>;
export type PuzzleSet = z.infer<typeof puzzleSetSchema>;

export const PUZZLE_PACK: PackDescriptor<PuzzlePack> = {
  id: 'scene-puzzles',
  schema: puzzlePackSchema,
};
