import { z } from 'zod';

import type { StoreDefinition } from './storeFormat';
import { topicTrailSchema } from '../utils/rabbitHole/topicTrails';
import type { TopicTrail } from '../utils/rabbitHole/topicTrails';

/** The latest trail is first. */
export const RABBIT_HOLE_STORE: StoreDefinition<{ trails: TopicTrail[] }> = {
  key: 'tawny.rabbitHole',
  schema: z.object({ trails: z.array(topicTrailSchema) }),
  initialState: { trails: [] },
  migrations: [],
};
