import { isReservedName } from '@tawny/domain/expressions';
import {
  convertApostrophes,
  type FigureModel,
  type FigureSlider,
  snapSliderValue,
} from '@tawny/domain/figures';
import { z } from 'zod';

import { numberSchema, textSchema } from '../toolkit';

const MAX_SLIDER_COUNT = 3;
const MAX_STEP_COUNT = 1000;
const MAX_READOUT_COUNT = 4;

export const expressionSchema = z
  .string('expected a number or an expression, without braces')
  .trim()
  .min(1, 'expected a number or an expression')
  .transform((source) => source.replace(/^\{([^{}]*)\}$/, '$1'));

export const templateSchema = z
  .string('expected text; quote it if it holds {braces}')
  .trim()
  .min(1);

/** Returns 1 for a range of counts or degrees, otherwise the power of ten that gives 20 to 199 steps. */
function getDefaultStep(range: number): number {
  return range >= 5 && range <= 360 && Number.isInteger(range)
    ? 1
    : 10 ** Math.floor(Math.log10(range / 20));
}

const sliderSchema = z
  .strictObject({
    label: textSchema,
    min: numberSchema.default(0),
    max: numberSchema.optional(),
    step: numberSchema.pipe(z.number().min(1e-6)).optional(),
    value: numberSchema.optional(),
    unit: z.string().default(''),
    stages: z.array(textSchema).min(2).optional(),
  })
  .transform(({ label, unit, value, stages, ...source }, context): Omit<FigureSlider, 'name'> => {
    const {
      min,
      max = NaN,
      step = getDefaultStep(max - min),
    } = stages ? { min: 0, max: stages.length - 1, step: 1 } : source;
    const initialValue = value ?? (stages ? min : (min + max) / 2);
    const stepCount = Math.round((max - min) / step);
    if (!(max > min)) {
      context.addIssue(`expected stages, or a max above min ${min}`);
    } else if (stepCount < 1 || stepCount > MAX_STEP_COUNT) {
      context.addIssue(`expected 1 to ${MAX_STEP_COUNT} steps, received ${stepCount}`);
    } else if (initialValue < min || initialValue > max) {
      context.addIssue(`expected a value from ${min} to ${max}, received ${initialValue}`);
    }
    const range = { min, max, step };
    return {
      ...range,
      label: convertApostrophes(label),
      unit,
      initialValue: snapSliderValue(range, initialValue),
      valueLabels: stages?.map(convertApostrophes),
    };
  });

/** Converts a YAML list to an array literal whose items are numbers, strings or arrays. */
function formatLiteral(value: unknown): string {
  return Array.isArray(value)
    ? `[${value.map(formatLiteral).join(',')}]`
    : JSON.stringify(numberSchema.safeParse(value).data ?? value);
}

function checkVariableNames(variables: Record<string, unknown>, context: z.RefinementCtx): void {
  for (const name of Object.keys(variables)) {
    if (!/^\p{LC}[\p{LC}\d_]*$/u.test(name) || isReservedName(name)) {
      const message = `expected a variable name that is not a function or constant, received "${name}"`;
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
}

/** The keys that `plot` and `drawing` share. */
export const modelSchema = z.strictObject({
  sliders: z
    .record(z.string(), sliderSchema)
    .superRefine(checkVariableNames)
    .refine(
      (sliders) => Object.keys(sliders).length <= MAX_SLIDER_COUNT,
      `expected at most ${MAX_SLIDER_COUNT} sliders`,
    )
    .default({}),
  let: z
    .record(
      z.string(),
      z.preprocess(
        (value) => (Array.isArray(value) ? formatLiteral(value) : value),
        expressionSchema,
      ),
    )
    .superRefine(checkVariableNames)
    .default({}),
  readouts: z
    .record(z.string(), templateSchema)
    .refine(
      (readouts) => Object.keys(readouts).length <= MAX_READOUT_COUNT,
      `expected at most ${MAX_READOUT_COUNT} readouts`,
    )
    .default({}),
});

export function createModel(source: z.infer<typeof modelSchema>): FigureModel {
  return {
    sliders: Object.entries(source.sliders).map(([name, slider]) => ({ name, ...slider })),
    variables: Object.entries(source.let).map(([name, expression]) => ({ name, expression })),
    readouts: Object.entries(source.readouts).map(([label, template]) => ({
      label: convertApostrophes(label),
      template,
    })),
  };
}
