import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import type { AccountServices } from './AccountContext';
import { loadSession } from '../services/account/session';
import type { AppServices } from '../services/AppServices';
import type { Content } from '../services/content/loadContent';
import { loadLatestContent } from '../services/content/loadLatestContent';
import { loadReplica } from '../storage/replica';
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
  accountServices: AccountServices;
}

export async function loadStartupData(services: AppServices): Promise<StartupData> {
  const { keyValueStore, clock } = services;
  const storageHealth = createStorageHealth();
  const storeDependencies = { keyValueStore, clock, health: storageHealth };
  const [stores, content] = await Promise.all([
    loadStores(storeDependencies),
    loadLatestContent(services),
    loadAsync({ ...FONT_ASSETS, ...Ionicons.font }),
  ]);
  const accountServices: AccountServices = {
    session: await loadSession(services, stores.account),
    loadReplica: () => loadReplica(stores, storeDependencies),
  };
  return { stores, storageHealth, content, accountServices };
}
