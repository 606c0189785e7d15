import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const entitlementsSchema = z.object({ entitlementIds: z.array(z.string()) });

/** The last answer from `Billing`, so that entitlements also hold offline. */
export const ENTITLEMENTS_STORE: StoreDefinition<z.infer<typeof entitlementsSchema>> = {
  key: 'tawny.entitlements',
  schema: entitlementsSchema,
  initialState: { entitlementIds: [] },
  migrations: [],
};
