import { z } from 'zod';

import { CODE_SPAN_PATTERN, convertQuotes, countWords } from './prose';
import { isYamlMap, listEntries } from './yamlValue';
import { textSchema } from '../figures/toolkit/scalarSchemas';

export { booleanSchema, numberSchema, textSchema } from '../figures/toolkit/scalarSchemas';

function checkMarkup(text: string, context: z.RefinementCtx): void {
  const textOutsideCode = text.replace(CODE_SPAN_PATTERN, 'code');
  if (textOutsideCode.includes('`') || textOutsideCode.split('**').length % 2 === 0) {
    context.addIssue({
      code: 'custom',
      message: 'expected a closing ` or ** for each opening one',
    });
  }
  if (/\\[a-z]{2,}|[_^]\{/i.test(textOutsideCode)) {
    const message = 'LaTeX is rendered only in "formula"; use Unicode here, such as θ, x² or v₀';
    context.addIssue({ code: 'custom', message });
  }
}

/** Text that a learner reads. It may hold inline markup. */
export const proseSchema = textSchema.overwrite(convertQuotes).superRefine(checkMarkup);

export function limitWords(maxWordCount: number): z.ZodString {
  return proseSchema.refine((text) => countWords(text) <= maxWordCount, {
    error: ({ input }) =>
      `expected at most ${maxWordCount} words, received ${countWords(String(input))}`,
  });
}

export function limitCharacters(maxLength: number): z.ZodString {
  return proseSchema.refine((text) => text.length <= maxLength, {
    error: ({ input }) =>
      `expected at most ${maxLength} characters, received ${String(input).length}`,
  });
}

/** Parses a YAML map into its [key, value] pairs in source order. */
export function createEntriesSchema<Value>(
  keySchema: z.ZodType<string>,
  valueSchema: z.ZodType<Value>,
): z.ZodType<[string, Value][]> {
  return z
    .preprocess(
      (value) => (isYamlMap(value) ? new Map(listEntries(value)) : value),
      z.map(keySchema, valueSchema),
    )
    .transform((map) => [...map]);
}

/** Parses a YAML list, or a scalar as a list of one item. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? [value] : value),
    z.array(itemSchema),
  );
}
