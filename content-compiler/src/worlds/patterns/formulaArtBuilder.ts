import { ExpressionError } from '@tawny/domain/expressions';
import type { FigureSlider, SliderValues } from '@tawny/domain/figures';
import {
  FORMULA_ART_PACK,
  type FormulaFamily,
  plotStyleSchema,
  sampleFamily,
} from '@tawny/domain/patterns';
import { z } from 'zod';

import { createModel, expressionSchema, modelSchema } from '../../figures/interactive/modelSchema';
import {
  type CompiledFormula,
  compileFormula,
  formulaSourceSchema,
} from '../../formulas/compileFormula';
import { SourceError } from '../../sources/diagnostics';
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

/** Returns every combination of the sliders' minimum, initial and maximum values. */
function listValueCombinations([slider, ...otherSliders]: FigureSlider[]): SliderValues[] {
  if (!slider) {
    return [{}];
  }
  return listValueCombinations(otherSliders).flatMap((values) =>
    [slider.min, slider.initialValue, slider.max].map((value) => ({
      [slider.name]: value,
      ...values,
    })),
  );
}

async function compileFamily(
  source: z.infer<typeof familySchema>,
): Promise<FormulaFamily & CompiledFormula> {
  const { sliders } = createModel({ sliders: source.sliders, let: {}, readouts: {} });
  for (const values of listValueCombinations(sliders)) {
    try {
      if (sampleFamily(source.points, values).some(({ x, y }) => !Number.isFinite(x + y))) {
        throw new SourceError(`expected finite coordinates at ${JSON.stringify(values)}`);
      }
    } catch (error) {
      throw error instanceof ExpressionError
        ? new SourceError(`${error.message} at ${JSON.stringify(values)}`)
        : error;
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
