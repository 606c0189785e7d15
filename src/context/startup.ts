import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { createApiClient, sendApiRequest } from '../services/api/apiClient';
import type { ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/AppServices';
import { loadContent } from '../services/content/loadContent';
import type { Content } from '../services/content/loadContent';
import { createStorageHealth } from '../storage/storageHealth';
import type { StorageHealth } from '../storage/storageHealth';
import { loadStores } from '../storage/stores';
import type { Stores } from '../storage/stores';
import { FONT_ASSETS } from '../theme';

/** What must be in memory before the first screen renders. */
export interface StartupData {
  stores: Stores;
  storageHealth: StorageHealth;
  content: Content;
  api: ApiClient;
}

export async function loadStartupData(services: AppServices): Promise<StartupData> {
  const { keyValueStore, clock, bundledContent } = services;
  const storageHealth = createStorageHealth();
  const [stores, content] = await Promise.all([
    loadStores({ keyValueStore, clock, health: storageHealth }),
    loadContent(bundledContent),
    loadAsync({ ...FONT_ASSETS, ...Ionicons.font }),
  ]);
  const api = createApiClient((request) => sendApiRequest(services.apiTransport, request));
  return { stores, storageHealth, content, api };
}
