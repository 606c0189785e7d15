import { FRACTAL_PACK } from '@tawny/domain/worlds';
import { z } from 'zod';

import { limitCharacters, numberSchema } from '../../sources/sourceSchemas';
import { createSceneBuilder } from '../createSceneBuilder';

const complexSchema = z.tuple([numberSchema, numberSchema]);

const sourceSchema = z.strictObject({
  landmarks: z.array(
    z.strictObject({
      name: limitCharacters(24),
      center: complexSchema.default([0, 0]),
      magnification: numberSchema.pipe(z.number().positive()).default(1),
      juliaConstant: complexSchema.optional(),
    }),
  ),
});

export const fractalBuilder = createSceneBuilder({
  file: 'scenes/fractal.yaml',
  descriptor: FRACTAL_PACK,
  compileScene: (root) => root.parseValue(sourceSchema),
});
