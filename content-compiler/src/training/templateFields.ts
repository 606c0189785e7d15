import { idSchema } from '@tawny/domain/content';
import type { Separation, TrainingTemplate } from '@tawny/domain/training';

import { endLabelsSchema, hintSchema } from '../lessons/taskSourceSchemas';
import { proseSchema, textSchema } from '../sources/sourceSchemas';

export type TemplateIdentity = Pick<TrainingTemplate, 'id' | 'subjectId'>;

export const commonShape = { lesson: idSchema, hint: hintSchema, why: proseSchema };

export const separationSchema = textSchema
  .regex(/^\d*\.?\d+ ?%?$/, 'expected a difference such as "50" or "20%"')
  .transform((text): Separation => {
    const isRelative = text.endsWith('%');
    return { amount: parseFloat(text) / (isRelative ? 100 : 1), isRelative };
  })
  .refine(({ amount }) => amount > 0, 'expected a difference above zero');

export const sortShape = {
  sort: proseSchema,
  separation: separationSchema,
  ends: endLabelsSchema.optional(),
};
