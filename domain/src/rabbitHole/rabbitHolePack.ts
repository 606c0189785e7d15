import { z } from 'zod';

import type { PackDescriptor } from '../content';

export const OFFERED_TOPIC_COUNT = 3;

const rabbitHoleSchema = z.object({
  starterQuestions: z.array(z.string()),
  /** Offered when a reply has fewer than `OFFERED_TOPIC_COUNT` unvisited topics. */
  fallbackTopics: z.array(z.string()).min(OFFERED_TOPIC_COUNT),
  panoramaUri: z.string(),
  backdropUri: z.string(),
  rabbitUri: z.string(),
  ornamentUris: z.array(z.string()).min(1),
});

export type RabbitHolePack = z.infer<typeof rabbitHoleSchema>;

export const RABBIT_HOLE_PACK: PackDescriptor<RabbitHolePack> = {
  id: 'scene-rabbit-hole',
  schema: rabbitHoleSchema,
};
