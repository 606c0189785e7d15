import { z } from 'zod';

import type { PackDescriptor } from '../content';

const elementSchema = z.object({
  atomicNumber: z.int(),
  symbol: z.string(),
  name: z.string(),
  family: z.string(),
  note: z.string(),
  /** From 0. The lanthanides and actinides are in rows 7 and 8. */
  row: z.int(),
  column: z.int(),
  /** Electron counts from the innermost shell outwards. */
  shells: z.array(z.int()),
  /** In kelvins at atmospheric pressure. The two are equal for an element that sublimes. */
  meltingPoint: z.number().nullable(),
  boilingPoint: z.number().nullable(),
  /** Formatted values by label. */
  facts: z.record(z.string(), z.string()),
});

const coloringSchema = z.object({
  name: z.string(),
  /** In the order of the elements. Null where the value is unknown. */
  colors: z.array(z.string().nullable()),
  legend: z.array(z.object({ label: z.string(), color: z.string() })),
});

const elementPackSchema = z.object({
  elements: z.array(elementSchema),
  colorings: z.array(coloringSchema),
});

export type ChemicalElement = z.infer<typeof elementSchema>;
export type ElementColoring = z.infer<typeof coloringSchema>;
export type ElementPack = z.infer<typeof elementPackSchema>;

export const ELEMENT_PACK: PackDescriptor<ElementPack> = {
  id: 'scene-elements',
  schema: elementPackSchema,
};
