import { recordValueSchema } from '@tawny/domain/records';
import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const solvedTableSchema = z.record(z.string(), recordValueSchema);

const challengesSchema = z.object({
  solvedCase: solvedTableSchema,
  solvedPuzzle: solvedTableSchema,
});

export type Challenges = z.infer<typeof challengesSchema>;

export const CHALLENGES_STORE: StoreDefinition<Challenges> = {
  key: 'tawny.challenges',
  schema: challengesSchema.loose(),
  initialState: { solvedCase: {}, solvedPuzzle: {} },
  migrations: [],
};
