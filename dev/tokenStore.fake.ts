import type { KeyValueStore, TokenStore } from '../src/services/AppServices';

const STORAGE_KEY = 'tawny.fakeTokens';

/** Keeps the tokens unencrypted in `keyValueStore`. */
export function createFakeTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    readText: () => keyValueStore.getItem(STORAGE_KEY),
    writeText: (text) => keyValueStore.setItem(STORAGE_KEY, text),
    deleteText: () => keyValueStore.removeItem(STORAGE_KEY),
  };
}
