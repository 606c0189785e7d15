import { evaluateNumber, ExpressionError } from '@tawny/domain/expressions';
import { BASE_SCOPE } from '@tawny/domain/figures';
import { z } from 'zod';

import { booleanSchema, numberSchema, textSchema } from '../toolkit';

const MAX_TICK_COUNT = 60;

/** Lets authors write the map that `schema` parses as a list of the values of `keys`. */
export function acceptList<Output>(keys: string[], schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((value, context) => {
    if (!Array.isArray(value)) {
      return value;
    }
    if (value.length > keys.length) {
      context.addIssue(
        `expected [${keys.join(', ')}], received ${value.length} items; quote text that holds a comma`,
      );
    }
    return Object.fromEntries(keys.slice(0, value.length).map((key, index) => [key, value[index]]));
  }, schema);
}

/** A number, or an expression without variables such as "2*pi" or "1/3". */
export const constantSchema = z.string('expected a number').transform((source, context) => {
  try {
    return numberSchema.safeParse(source).data ?? evaluateNumber(source, BASE_SCOPE);
  } catch (error) {
    if (!(error instanceof ExpressionError)) {
      throw error;
    }
    context.addIssue(`expected a number or a constant expression, received "${source}"`);
    return z.NEVER;
  }
});

const tickSchema = z.preprocess(
  (tick) => (typeof tick === 'string' ? [tick] : tick),
  acceptList(
    ['value', 'label'],
    z.strictObject({ value: constantSchema, label: z.string().optional() }),
  ),
);

export const axisMapSchema = z.strictObject({
  min: constantSchema.optional(),
  max: constantSchema.optional(),
  title: textSchema.optional(),
  unit: textSchema.optional(),
  log: booleanSchema.optional(),
  step: constantSchema.pipe(z.number().positive()).optional(),
  ticks: z
    .preprocess(
      (ticks) => (ticks === 'none' ? [] : ticks),
      z.array(tickSchema, 'expected "none" or a list').max(MAX_TICK_COUNT),
    )
    .optional(),
});

export const axisSchema = z
  .preprocess(
    (axis) => (typeof axis === 'string' ? { title: axis } : axis),
    acceptList(['min', 'max', 'title'], axisMapSchema),
  )
  .default({});

export const chartHeightSchema = numberSchema.pipe(z.number().min(100).max(400)).default(210);

export type AxisSource = z.infer<typeof axisMapSchema>;
