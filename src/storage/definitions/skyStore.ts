import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const skyPreferencesSchema = z.object({
  /** Absent until the learner has been asked. */
  allowsMotion: z.boolean().optional(),
  /** The city from the picker. The device's position is never stored. */
  city: z
    .object({ name: z.string(), latitude: z.number().min(-90).max(90), longitude: z.number() })
    .optional(),
});

export const SKY_STORE: StoreDefinition<z.infer<typeof skyPreferencesSchema>> = {
  key: 'tawny.sky',
  schema: skyPreferencesSchema,
  initialState: {},
  migrations: [],
};
