import { z } from 'zod';

export const artworkAttributesSchema = z.strictObject({
  x: z.coerce.number().default(0),
  y: z.coerce.number().default(0),
  r: z.coerce.number().positive().default(50),
  color: z.string().default('#fff'),
  name: z.string().default(''),
  count: z.coerce.number().int().max(5000).default(90),
  seed: z.coerce.number().int().default(1),
  opacity: z.coerce.number().default(1),
  rotate: z.coerce.number().default(0),
  /** Scales the height, which shows a disc at an angle. */
  flatten: z.coerce.number().default(1),
});

/** Returns markup centred on the origin. `id` is unique in the document. */
export type DrawElement = (
  attributes: z.infer<typeof artworkAttributesSchema>,
  id: string,
  childMarkup: string,
) => string | Promise<string>;
