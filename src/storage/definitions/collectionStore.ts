import { collectionSchema } from '@tawny/domain/hub';
import type { Collection } from '@tawny/domain/hub';

import type { StoreDefinition } from '../storeFormat';

export const COLLECTION_STORE: StoreDefinition<Collection> = {
  key: 'tawny.collection',
  schema: collectionSchema,
  initialState: { postInteraction: {} },
  migrations: [],
};
