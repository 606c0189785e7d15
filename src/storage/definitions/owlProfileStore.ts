import { owlProfileSchema } from '@tawny/domain/companion';
import type { OwlProfile } from '@tawny/domain/companion';

import type { StoreDefinition } from '../storeFormat';

export const OWL_PROFILE_STORE: StoreDefinition<OwlProfile> = {
  key: 'tawny.owlProfile',
  schema: owlProfileSchema,
  initialState: { owlSlots: {} },
  migrations: [],
};
