import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';

const worldSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Selects the scene. It is not an enum, because newer content can have kinds that an app lacks. */
  kind: z.string(),
  /** The label of the gallery's filter chip. */
  group: z.string(),
  blurb: z.string(),
  about: z.string(),
  credit: z.string().optional(),
  needsNetwork: z.boolean(),
  needsSensors: z.boolean(),
  lessonIds: z.array(idSchema),
});

export type World = z.infer<typeof worldSchema>;

export const WORLD_INDEX_PACK: PackDescriptor<{ worlds: World[] }> = {
  id: 'worlds',
  schema: z.object({ worlds: z.array(worldSchema) }),
};

const coverPackSchema = z.object({ imageUri: z.string().startsWith('data:image/') });

/** Each cover has its own pack, so that Home reads one picture only. */
export function describeCoverPack(worldId: string): PackDescriptor<{ imageUri: string }> {
  return { id: `world-cover-${worldId}`, schema: coverPackSchema };
}
