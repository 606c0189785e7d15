import { z } from 'zod';

import { expeditionAxisSchema } from './expeditionAxis';
import { idSchema, type PackDescriptor } from '../content';

/** The width of every scenery drawing, and the height of a panorama or backdrop. */
export const SCENERY_SIZE = 800;
export const WALL_THICKNESS = 120;

const markerSchema = z.object({ name: z.string(), offset: z.number(), positionText: z.string() });

const discoverySchema = markerSchema.extend({
  fact: z.string(),
  lessonId: idSchema.optional(),
  imageUri: z.string(),
});

const zoneSchema = markerSchema.extend({
  color: z.string(),
  panoramaUri: z.string().optional(),
  backdropUri: z.string().optional(),
  wallUri: z.string().optional(),
});

/** Zones and discoveries are in travel order. */
const expeditionSchema = z.object({
  axis: expeditionAxisSchema,
  /** The sign of the change in offset during travel: 1 is downwards. */
  direction: z.literal([1, -1]),
  maxOffset: z.number().positive(),
  isFloating: z.boolean(),
  vehicleUri: z.string(),
  zones: z.tuple([zoneSchema], zoneSchema),
  discoveries: z.array(discoverySchema),
});

export type Discovery = z.infer<typeof discoverySchema>;
export type ExpeditionZone = z.infer<typeof zoneSchema>;
export type Expedition = z.infer<typeof expeditionSchema>;

export function describeExpeditionPack(worldId: string): PackDescriptor<Expedition> {
  return { id: `expedition-${worldId}`, schema: expeditionSchema };
}
