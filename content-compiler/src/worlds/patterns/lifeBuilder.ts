import { LIFE_GRID_SIZE, LIFE_PACK, type LifePattern } from '@tawny/domain/patterns';
import { z } from 'zod';

import { limitCharacters, limitWords, textSchema } from '../../sources/sourceSchemas';
import { createSceneBuilder } from '../createSceneBuilder';
import { requireUnique } from '../requireUnique';

const rowsSchema = textSchema
  .transform((text) => text.toLowerCase().split(/\s+/))
  .pipe(
    z
      .array(
        z
          .string()
          .max(LIFE_GRID_SIZE)
          .regex(/^[.x]+$/, 'expected only the characters "." and "x"'),
      )
      .max(LIFE_GRID_SIZE),
  );

const patternSchema = z.strictObject({
  name: limitCharacters(20),
  note: limitWords(16),
  grid: rowsSchema,
});

const sourceSchema = z.array(patternSchema).superRefine(requireUnique('name'));

function compilePattern({ name, note, grid }: z.infer<typeof patternSchema>): LifePattern {
  const width = Math.max(...grid.map((row) => row.length));
  const height = grid.length;
  const cells = grid.flatMap((row, y) =>
    [...row].flatMap((symbol, x) => (symbol === 'x' ? [{ x, y }] : [])),
  );
  const pathData = cells.map(({ x, y }) => `M${x} ${y}h.9v.9h-.9z`).join('');
  return {
    name,
    note,
    icon: { body: `<path fill="currentColor" d="${pathData}"/>`, width, height },
    cells: cells.map(({ x, y }) => ({
      x: x - Math.floor(width / 2),
      y: y - Math.floor(height / 2),
    })),
  };
}

export const lifeBuilder = createSceneBuilder({
  file: 'scenes/life.yaml',
  descriptor: LIFE_PACK,
  compileScene(root) {
    const patterns = root.parseValue(sourceSchema)?.map(compilePattern);
    return patterns && { patterns };
  },
});
