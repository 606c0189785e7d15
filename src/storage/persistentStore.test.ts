import { z } from 'zod';

import { loadStore } from './persistentStore';
import { createStorageHealth } from './storageHealth';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';

const COUNTER_STORE = {
  key: 'counter',
  schema: z.object({ count: z.int() }),
  initialState: { count: 0 },
  migrations: [],
};

const UNREADABLE_TEXTS = [
  ['truncated JSON', '{"version":1,"state":{"cou'],
  ['a state that fails the schema', '{"version":1,"state":{"count":"many"}}'],
  ['a newer format version', '{"version":2,"state":{"count":3}}'],
];

function createDependencies(items = {}) {
  return {
    keyValueStore: createFakeKeyValueStore(items),
    clock: createFakeClock(new Date(1000)),
    health: createStorageHealth(),
  };
}

async function writeCount(store, count) {
  store.updateState(() => ({ count }));
  return store.flushWrites();
}

describe('loadStore', () => {
  it('starts from the initial state when the key is absent', async () => {
    const store = await loadStore(COUNTER_STORE, createDependencies());

    expect(store.getState()).toEqual({ count: 0 });
  });

  it('reads back the state that it wrote', async () => {
    const dependencies = createDependencies();
    await writeCount(await loadStore(COUNTER_STORE, dependencies), 7);

    const store = await loadStore(COUNTER_STORE, dependencies);

    expect(store.getState()).toEqual({ count: 7 });
  });

  it('writes once for several synchronous updates', async () => {
    const dependencies = createDependencies();
    const setItem = jest.spyOn(dependencies.keyValueStore, 'setItem');
    const store = await loadStore(COUNTER_STORE, dependencies);

    await Promise.all([writeCount(store, 1), writeCount(store, 2)]);

    expect(setItem.mock.calls).toEqual([['counter', '{"version":1,"state":{"count":2}}']]);
  });

  it('applies only the migrations after the stored version', async () => {
    const migrations = [() => ({ total: -1 }), ({ total }) => ({ count: total })];
    const dependencies = createDependencies({ counter: '{"version":2,"state":{"total":5}}' });

    const store = await loadStore({ ...COUNTER_STORE, migrations }, dependencies);

    expect(store.getState()).toEqual({ count: 5 });
  });

  it.each(UNREADABLE_TEXTS)('keeps %s under a backup key', async (_, text) => {
    const dependencies = createDependencies({ counter: text });

    await writeCount(await loadStore(COUNTER_STORE, dependencies), 1);

    expect(dependencies.keyValueStore.items.get('counter.backup.1000')).toBe(text);
  });

  it.each(UNREADABLE_TEXTS)('reports %s', async (_, text) => {
    const dependencies = createDependencies({ counter: text });

    await loadStore(COUNTER_STORE, dependencies);

    expect(dependencies.health.getState().hasUnreadableData).toBe(true);
  });

  it('does not overwrite unreadable data whose backup failed', async () => {
    const dependencies = createDependencies({ counter: 'corrupt' });
    dependencies.keyValueStore.isFull = true;
    const store = await loadStore(COUNTER_STORE, dependencies);
    dependencies.keyValueStore.isFull = false;

    await writeCount(store, 1);

    expect(dependencies.keyValueStore.items.get('counter')).toBe('corrupt');
  });

  it('does not overwrite a key whose read was rejected', async () => {
    const dependencies = createDependencies({ counter: 'original' });
    jest.spyOn(dependencies.keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error'));

    await writeCount(await loadStore(COUNTER_STORE, dependencies), 1);

    expect(dependencies.keyValueStore.items.get('counter')).toBe('original');
  });

  it('resolves flushWrites to false after a failed write', async () => {
    const dependencies = createDependencies();
    const store = await loadStore(COUNTER_STORE, dependencies);
    dependencies.keyValueStore.isFull = true;

    expect(await writeCount(store, 1)).toBe(false);
  });
});
