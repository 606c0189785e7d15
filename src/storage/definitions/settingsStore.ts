import { z } from 'zod';

import type { StoreDefinition } from '../storeFormat';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  haptics: z.boolean(),
  selectedSubjectIds: z.array(z.string()),
  /** The Hub's topic filter. Empty selects every topic. */
  selectedTopics: z.array(z.string()),
  isOnboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  key: 'tawny.settings',
  schema: settingsSchema,
  initialState: {
    theme: 'system',
    haptics: true,
    selectedSubjectIds: [],
    selectedTopics: [],
    isOnboarded: false,
  },
  migrations: [],
};
