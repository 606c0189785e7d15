import { EMPTY_REVIEWS, reviewsSchema } from '@tawny/domain/review';
import type { Reviews } from '@tawny/domain/review';
import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

export const REVIEWS_STORE: StoreDefinition<Reviews> = {
  key: 'tawny.reviews',
  schema: z.compile(reviewsSchema),
  initialState: EMPTY_REVIEWS,
  migrations: [],
};
