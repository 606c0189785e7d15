import { EMPTY_PROGRESS, progressSchema } from '@tawny/domain/progress';
import type { Progress } from '@tawny/domain/progress';

import type { StoreDefinition } from './storeFormat';

export const PROGRESS_STORE: StoreDefinition<Progress> = {
  key: 'tawny.progress',
  schema: progressSchema,
  initialState: EMPTY_PROGRESS,
  migrations: [],
};
