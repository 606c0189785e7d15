import type { NumericTemplate, TemplateVariable } from '@tawny/domain/training';
import { z } from 'zod';

import { parseNames, parseRow } from './cells';
import { commonShape, sortShape, type TemplateIdentity } from './templateFields';
import { toleranceSchema, unitSchema } from '../lessons/taskSourceSchemas';
import { SourceError } from '../sources/SourceError';
import {
  createEntriesSchema,
  createListSchema,
  proseSchema,
  textSchema,
} from '../sources/sourceSchemas';

/** Allows for mental arithmetic, and is tighter than a lesson's default for a true estimate. */
const DEFAULT_TOLERANCE = 0.05;
const NUMBER = '(-?\\d*\\.?\\d+)';
const RANGE_PATTERN = new RegExp(`^${NUMBER} +to +${NUMBER}(?: +by +${NUMBER})?$`);

const optionsSchema = createEntriesSchema(proseSchema, proseSchema);
const baseSchema = z.strictObject({
  ...commonShape,
  values: createEntriesSchema(textSchema, z.union([textSchema, z.array(textSchema).min(1)])),
  require: createListSchema(textSchema).default([]),
});

export const NUMERIC_SOURCE_SCHEMAS = {
  estimate: baseSchema.extend({
    estimate: proseSchema,
    answer: textSchema,
    unit: unitSchema,
    tolerance: toleranceSchema.default(DEFAULT_TOLERANCE),
  }),
  gap: baseSchema.extend({ gap: proseSchema, answer: proseSchema }),
  tap: baseSchema.extend({ tap: proseSchema, answer: proseSchema, options: optionsSchema }),
  sort: baseSchema.extend({ ...sortShape, items: createEntriesSchema(proseSchema, textSchema) }),
};

export type NumericSource = z.infer<
  (typeof NUMERIC_SOURCE_SCHEMAS)[keyof typeof NUMERIC_SOURCE_SCHEMAS]
>;

function compileVariable([key, source]: [string, string | string[]]): TemplateVariable {
  const names = parseNames(key);
  if (Array.isArray(source)) {
    return { kind: 'choice', options: source.map((line) => parseRow(names, line)) };
  }
  if (names.length > 1) throw new SourceError(`"${key}" has several names, so expected a list`);

  const [, min, max, step = '1'] = RANGE_PATTERN.exec(source.replaceAll('−', '-')) ?? [];
  if (min === undefined) return { kind: 'derived', name: key, expression: source };
  if (Number(min) > Number(max) || Number(step) <= 0) {
    throw new SourceError(`expected an ascending range for "${key}", received "${source}"`);
  }
  return { kind: 'range', name: key, min: Number(min), max: Number(max), step: Number(step) };
}

export function compileNumericTemplate(
  source: NumericSource,
  identity: TemplateIdentity,
): NumericTemplate {
  const base = {
    ...identity,
    kind: 'numeric' as const,
    lessonId: source.lesson,
    variables: source.values.map(compileVariable),
    constraints: source.require,
    hint: source.hint,
    explanation: source.why,
  };
  if ('estimate' in source) {
    const { estimate: prompt, answer: answerExpression, unit, tolerance } = source;
    return { ...base, taskType: 'estimate', prompt, answerExpression, unit, tolerance };
  }
  if ('sort' in source) {
    const { sort: prompt, items, separation, ends: endLabels } = source;
    return { ...base, taskType: 'sort', prompt, items, separation, endLabels };
  }
  const { answer } = source;
  return 'tap' in source
    ? { ...base, taskType: 'tap', prompt: source.tap, answer, options: source.options }
    : { ...base, taskType: 'gap', prompt: source.gap, answer };
}
