import { z } from 'zod';

import { formulaSchema, type PackDescriptor } from '../content';
import { figureModelSchema } from '../figures/figureSchema';

/** A curve joins all points, and chords join them in pairs. */
export const plotStyleSchema = z.enum(['curve', 'chords', 'dots']);

const familySchema = figureModelSchema.pick({ sliders: true }).extend({
  name: z.string(),
  note: z.string(),
  formula: formulaSchema,
  /** Expressions of the sliders. `x` and `y` can also use `t` and the previous `x` and `y`. */
  points: z.object({ count: z.string(), step: z.string(), x: z.string(), y: z.string() }),
  style: plotStyleSchema,
  /** In thousandths of the picture's width. */
  strokeWidth: z.number().positive(),
  /** The hues of the first and the last point, in degrees. */
  hues: z.tuple([z.number(), z.number()]),
});

const formulaArtPackSchema = z.object({
  families: z.tuple([familySchema], familySchema),
  glyphs: z.record(z.string(), z.string()),
});

export type FormulaArtPack = z.infer<typeof formulaArtPackSchema>;
export type FormulaFamily = z.infer<typeof familySchema>;

export const FORMULA_ART_PACK: PackDescriptor<FormulaArtPack> = {
  id: 'scene-formula-art',
  schema: formulaArtPackSchema,
};
