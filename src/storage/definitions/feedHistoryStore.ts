import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const feedHistorySchema = z.object({
  seenPostIds: z.array(z.string()),
  /** The selected option by post id. */
  quizAnswers: z.record(z.string(), z.string()),
});

export const FEED_HISTORY_STORE: StoreDefinition<z.infer<typeof feedHistorySchema>> = {
  key: 'tawny.feedHistory',
  schema: z.compile(feedHistorySchema),
  initialState: { seenPostIds: [], quizAnswers: {} },
  migrations: [],
};
