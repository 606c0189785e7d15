import { idSchema } from '@tawny/domain/content';
import type { TableRow } from '@tawny/domain/expeditions';
import { z } from 'zod';

import {
  booleanSchema,
  createEntriesSchema,
  limitCharacters,
  limitWords,
  numberSchema,
  textSchema,
} from '../../sources/sourceSchemas';
import { hexColorSchema } from '../artwork/pictureSchema';
import { requireUnique } from '../requireUnique';

const profileSchema = createEntriesSchema(
  z.string().regex(/^-?\d+(\.\d+)?$/, 'expected a number'),
  numberSchema,
)
  .refine((entries) => entries.length >= 2, 'expected at least 2 positions')
  .transform((entries) =>
    entries
      .map(([position, value]): TableRow => [Number(position), value])
      .sort(([left], [right]) => left - right),
  );

const discoverySchema = z.strictObject({
  name: limitCharacters(28),
  at: numberSchema,
  fact: limitWords(45),
  lessonId: idSchema.optional(),
  svg: textSchema,
});

const zoneSchema = z.strictObject({
  name: limitCharacters(24),
  from: numberSchema,
  color: hexColorSchema,
  panorama: textSchema.optional(),
  backdrop: textSchema.optional(),
  wall: textSchema.optional(),
  discoveries: z.array(discoverySchema).default([]),
});

export const expeditionSourceSchema = z.strictObject({
  axis: z.strictObject({
    name: limitCharacters(20),
    isLogarithmic: booleanSchema.default(false),
    label: textSchema,
    profiles: createEntriesSchema(z.string(), profileSchema).default([]),
    readOuts: createEntriesSchema(z.string(), textSchema),
  }),
  direction: z.enum(['down', 'up']).default('down'),
  isFloating: booleanSchema.default(false),
  vehicle: textSchema,
  zones: z.array(zoneSchema).min(2).superRefine(requireUnique('name')),
});

export type ExpeditionSource = z.infer<typeof expeditionSourceSchema>;
export type ZoneSource = z.infer<typeof zoneSchema>;
export type DiscoverySource = z.infer<typeof discoverySchema>;
