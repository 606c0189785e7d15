import { idSchema } from '@tawny/domain/content';
import { MAX_EXERCISE_SOURCE_LENGTH } from '@tawny/domain/studio';
import { z } from 'zod';

import { createEntriesSchema, limitCharacters, limitWords } from '../sources/sourceSchemas';

export const titleSchema = limitCharacters(30);
export const codeSchema = z.string().min(1).max(MAX_EXERCISE_SOURCE_LENGTH);

export const exerciseSourceSchema = z.strictObject({
  title: titleSchema,
  explanation: limitWords(60),
  task: limitWords(25),
  hint: limitWords(35),
  starter: codeSchema,
  solution: codeSchema,
});

/** Parses a map of exercises by id. Each file has its own `idPrefix`, which keeps ids unique. */
export function createExercisesSchema<Fields extends object>(
  idPrefix: string,
  fieldsSchema: z.ZodType<Fields>,
): z.ZodType<(Fields & { id: string })[]> {
  const keySchema = idSchema.startsWith(`${idPrefix}-`, `expected an id such as ${idPrefix}-loops`);
  return createEntriesSchema(keySchema, fieldsSchema).transform((entries) =>
    entries.map(([id, fields]) => ({ id, ...fields })),
  );
}
