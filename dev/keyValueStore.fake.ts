import type { KeyValueStore } from '../src/services/AppServices';

interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** While true, `setItem` rejects as it does on a full device. */
  isFull: boolean;
}

export function createFakeKeyValueStore(items: Record<string, string> = {}): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    items: new Map(Object.entries(items)),
    isFull: false,
    getItem: async (key) => store.items.get(key) ?? null,
    getAllKeys: async () => [...store.items.keys()],
    setItem: async (key, value) => {
      if (store.isFull) {
        throw new Error(`fake storage is full, cannot write key "${key}"`);
      }
      store.items.set(key, value);
    },
    removeItem: async (key) => {
      store.items.delete(key);
    },
  };
  return store;
}
