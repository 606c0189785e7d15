import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const accountSchema = z.object({
  /** Undefined for a guest. */
  uid: z.string().optional(),
  /** Outlives `uid` when the session ended without a sign-out, so that Settings can say so. */
  email: z.string().optional(),
  lastSyncedAt: z.iso.datetime().optional(),
});

export type Account = z.infer<typeof accountSchema>;

export const ACCOUNT_STORE: StoreDefinition<Account> = {
  key: 'tawny.account',
  schema: accountSchema,
  initialState: {},
  migrations: [],
};
