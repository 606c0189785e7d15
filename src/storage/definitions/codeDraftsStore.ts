import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

/** The learner's code by exercise id. The editor limits each to `MAX_EXERCISE_SOURCE_LENGTH`. */
export const CODE_DRAFTS_STORE: StoreDefinition<Record<string, string>> = {
  key: 'tawny.codeDrafts',
  schema: z.record(z.string(), z.string()),
  initialState: {},
  migrations: [],
};
