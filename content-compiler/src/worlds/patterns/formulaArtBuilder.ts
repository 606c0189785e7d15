import {
  FORMULA_ART_PACK,
  type FormulaFamily,
  plotStyleSchema,
  sampleFamily,
} from '@tawny/domain/patterns';
import { z } from 'zod';

import { createModel, expressionSchema, modelSchema } from '../../figures/interactive/modelSchema';
import { combineSliders } from '../../figures/interactive/sliderStates';
import {
  type CompiledFormula,
  compileFormula,
  formulaSourceSchema,
} from '../../formulas/compileFormula';
import { convertEvaluationErrors } from '../../sources/convertEvaluationErrors';
import { SourceError } from '../../sources/SourceError';
import { limitCharacters, limitWords, numberSchema } from '../../sources/sourceSchemas';
import { compileItems } from '../compileItems';
import { createSceneBuilder } from '../createSceneBuilder';
import { requireUnique } from '../requireUnique';

const hueSchema = numberSchema.pipe(z.number().nonnegative());

const familySchema = formulaSourceSchema
  .omit({ symbols: true })
  .extend({
    name: limitCharacters(20),
    note: limitWords(25),
    sliders: modelSchema.shape.sliders,
    points: z.strictObject({
      count: expressionSchema,
      step: expressionSchema.default('1'),
      x: expressionSchema,
      y: expressionSchema,
    }),
    style: plotStyleSchema.default('curve'),
    strokeWidth: numberSchema.pipe(z.number().positive()).default(3),
    hues: z.tuple([hueSchema, hueSchema]),
  })
  .strict();

const sourceSchema = z.array(familySchema).min(1).superRefine(requireUnique('name'));

async function compileFamily(
  source: z.infer<typeof familySchema>,
): Promise<FormulaFamily & CompiledFormula> {
  const { sliders } = createModel({ sliders: source.sliders, let: {}, readouts: {} });
  const states = combineSliders(sliders, ({ min, initialValue, max }) => [min, initialValue, max]);
  for (const state of states) {
    const messageSuffix = ` at ${JSON.stringify(state)}`;
    const points = convertEvaluationErrors(() => sampleFamily(source.points, state), messageSuffix);
    if (points.some(({ x, y }) => !Number.isFinite(x + y))) {
      throw new SourceError(`expected finite coordinates${messageSuffix}`);
    }
  }
  return { ...source, sliders, ...(await compileFormula({ ...source, symbols: [] })) };
}

export const formulaArtBuilder = createSceneBuilder({
  file: 'scenes/formula-art.yaml',
  descriptor: FORMULA_ART_PACK,
  async compileScene(root) {
    const families = await compileItems(root, root.parseValue(sourceSchema), compileFamily);
    return (
      families && {
        families,
        glyphs: Object.fromEntries(families.flatMap(({ glyphs }) => Object.entries(glyphs))),
      }
    );
  },
});
