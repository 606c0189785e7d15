import { collectionSchema } from '@tawny/domain/hub';
import type { Collection } from '@tawny/domain/hub';
import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

export const COLLECTION_STORE: StoreDefinition<Collection> = {
  key: 'tawny.collection',
  schema: z.compile(collectionSchema),
  initialState: { postInteraction: {} },
  migrations: [],
};
