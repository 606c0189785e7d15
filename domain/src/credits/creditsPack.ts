import { z } from 'zod';

import type { PackDescriptor } from '../content';

const creditSchema = z.object({
  name: z.string(),
  summary: z.string(),
  /** The attribution and the full licence texts. */
  paragraphs: z.array(z.string()),
});

const creditsPackSchema = z.object({
  sections: z.array(z.object({ title: z.string(), credits: z.array(creditSchema) })),
});

export type Credit = z.infer<typeof creditSchema>;

export const CREDITS_PACK: PackDescriptor<z.infer<typeof creditsPackSchema>> = {
  id: 'credits',
  schema: creditsPackSchema,
};
