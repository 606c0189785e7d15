import { loadReplica } from './replica';
import { createStorageHealth } from './storageHealth';
import { loadStores, STORE_DEFINITIONS } from './stores';
import FROZEN_STORAGE from './testing/fixtures/storage-1.0.0.json';
import { FROZEN_STORE_ITEMS } from './testing/frozenItems';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';

const STORE_KEYS = Object.entries(STORE_DEFINITIONS).map(([name, { key }]) => [name, key]);

async function openStorage(changedItems = {}) {
  const dependencies = {
    keyValueStore: createFakeKeyValueStore({ ...FROZEN_STORE_ITEMS, ...changedItems }),
    clock: createFakeClock(new Date(0)),
    health: createStorageHealth(),
  };
  const stores = await loadStores(dependencies);
  return { ...dependencies, stores, replica: await loadReplica(stores, dependencies) };
}

describe('the storage of release 1.0.0', () => {
  it.each(STORE_KEYS)('opens with all the data of %s', async (name, key) => {
    const { stores } = await openStorage();

    expect(stores[name].getState()).toMatchObject(FROZEN_STORAGE[key].state);
  });

  it('opens with its sync checkpoint', async () => {
    const { replica } = await openStorage();

    expect(replica.getCheckpoint()).toEqual(FROZEN_STORAGE['tawny.syncCheckpoint'].state);
  });

  it('opens with its records of unknown types', async () => {
    const { replica } = await openStorage();

    expect(replica.listRecords()).toContainEqual(FROZEN_STORAGE['tawny.unknownRecords'].state[0]);
  });

  it('opens a store that is split into chunks', async () => {
    const { stores } = await openStorage({
      'tawny.codeDrafts': 'chunks:1:2',
      'tawny.codeDrafts.chunk.1.0': '{"version":1,"sta',
      'tawny.codeDrafts.chunk.1.1': 'te":{"loops":"pass"}}',
    });

    expect(stores.codeDrafts.getState()).toEqual({ loops: 'pass' });
  });
});

describe('a truncated store', () => {
  it.each(Object.keys(FROZEN_STORE_ITEMS))(
    'is backed up from %s, and no other store changes',
    async (key) => {
      const { [key]: text, ...otherItems } = FROZEN_STORE_ITEMS;
      const truncatedText = text.slice(0, -2);

      const { keyValueStore } = await openStorage({ [key]: truncatedText });

      expect(Object.fromEntries(keyValueStore.items)).toMatchObject({
        ...otherItems,
        [`${key}.backup.0`]: truncatedText,
      });
    },
  );
});
