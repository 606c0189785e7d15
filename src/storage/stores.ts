import { ACCOUNT_STORE } from './definitions/accountStore';
import { CHALLENGE_DRAFTS_STORE } from './definitions/challengeDraftsStore';
import { CHALLENGES_STORE } from './definitions/challengesStore';
import { CODE_DRAFTS_STORE } from './definitions/codeDraftsStore';
import { CODE_PROJECTS_STORE } from './definitions/codeProjectsStore';
import { COLLECTION_STORE } from './definitions/collectionStore';
import { ENTITLEMENTS_STORE } from './definitions/entitlementsStore';
import { FEED_HISTORY_STORE } from './definitions/feedHistoryStore';
import { LESSON_SESSIONS_STORE } from './definitions/lessonSessionsStore';
import { OWL_CHATS_STORE } from './definitions/owlChatsStore';
import { OWL_PROFILE_STORE } from './definitions/owlProfileStore';
import { PROGRESS_STORE } from './definitions/progressStore';
import { RABBIT_HOLE_STORE } from './definitions/rabbitHoleStore';
import { REVIEWS_STORE } from './definitions/reviewsStore';
import { SETTINGS_STORE } from './definitions/settingsStore';
import { SKY_STORE } from './definitions/skyStore';
import { TOPIC_REQUESTS_STORE } from './definitions/topicRequestsStore';
import type { PersistentStore, StoreDependencies } from './persistentStore';
import { loadStore } from './persistentStore';

export const STORE_DEFINITIONS = {
  account: ACCOUNT_STORE,
  challengeDrafts: CHALLENGE_DRAFTS_STORE,
  challenges: CHALLENGES_STORE,
  codeDrafts: CODE_DRAFTS_STORE,
  codeProjects: CODE_PROJECTS_STORE,
  collection: COLLECTION_STORE,
  entitlements: ENTITLEMENTS_STORE,
  feedHistory: FEED_HISTORY_STORE,
  lessonSessions: LESSON_SESSIONS_STORE,
  owlChats: OWL_CHATS_STORE,
  owlProfile: OWL_PROFILE_STORE,
  progress: PROGRESS_STORE,
  rabbitHole: RABBIT_HOLE_STORE,
  reviews: REVIEWS_STORE,
  settings: SETTINGS_STORE,
  sky: SKY_STORE,
  topicRequests: TOPIC_REQUESTS_STORE,
};

type StoreDefinitions = typeof STORE_DEFINITIONS;

export type Stores = {
  [Name in keyof StoreDefinitions]: PersistentStore<StoreDefinitions[Name]['initialState']>;
};

export async function loadStores(dependencies: StoreDependencies): Promise<Stores> {
  const entries = await Promise.all(
    Object.entries(STORE_DEFINITIONS).map(
      async ([name, definition]) =>
        [name, await loadStore<unknown>(definition, dependencies)] as const,
    ),
  );
  // Object.fromEntries loses the relation between each name and its state type.
  return Object.fromEntries(entries) as Stores;
}
