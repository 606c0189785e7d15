import { z } from 'zod';

import { topicTrailSchema } from '../../utils/rabbitHole/topicTrails';
import type { TopicTrail } from '../../utils/rabbitHole/topicTrails';
import type { StoreDefinition } from '../storeFormat';

/** The latest trail is first. */
export const RABBIT_HOLE_STORE: StoreDefinition<{ trails: TopicTrail[] }> = {
  key: 'tawny.rabbitHole',
  schema: z.object({ trails: z.array(topicTrailSchema) }),
  initialState: { trails: [] },
  migrations: [],
};
