import { z } from 'zod';

import { iconSchema, type PackDescriptor } from '../content';

const lifePatternSchema = z.object({
  name: z.string(),
  note: z.string(),
  icon: iconSchema,
  /** The live cells, relative to the centre of the grid. */
  cells: z.array(z.object({ x: z.int(), y: z.int() })),
});

export type LifePattern = z.infer<typeof lifePatternSchema>;

export const LIFE_PACK: PackDescriptor<{ patterns: LifePattern[] }> = {
  id: 'scene-life',
  schema: z.object({ patterns: z.array(lifePatternSchema) }),
};
