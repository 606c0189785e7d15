import { EMPTY_PROGRESS, progressSchema } from '@tawny/domain/progress';
import type { Progress } from '@tawny/domain/progress';
import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

export const PROGRESS_STORE: StoreDefinition<Progress> = {
  key: 'tawny.progress',
  // Start-up validates thousands of records, which a compiled schema does several times faster.
  schema: z.compile(progressSchema),
  initialState: EMPTY_PROGRESS,
  migrations: [],
};
