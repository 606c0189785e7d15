import type { KeyValueStore, TokenStore } from '../src/services/AppServices';

const KEY = 'tawny.fakeTokens';

/** Keeps the tokens unencrypted in `keyValueStore`. */
export function createFakeTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    readText: () => keyValueStore.getItem(KEY),
    writeText: (text) => keyValueStore.setItem(KEY, text),
    deleteText: () => keyValueStore.removeItem(KEY),
  };
}
