import { syncRecordSchema } from '@tawny/domain/sync';
import { buildHatRecord, buildLessonRecord } from '@tawny/domain/testing';

import { loadReplica } from './replica';
import { createStorageHealth } from './storageHealth';
import { loadStores, STORE_DEFINITIONS } from './stores';
import { SYNCED_STORE_NAMES } from './syncedStores';
import { createTestServices } from '../testing/createTestServices';

const UNKNOWN_RECORD = { type: 'sticker', key: 'moon', value: { updatedAt: 1 } };

async function launchReplica(services = createTestServices()) {
  const dependencies = { ...services, health: createStorageHealth() };
  const stores = await loadStores(dependencies);
  return { services, stores, replica: await loadReplica(stores, dependencies) };
}

describe('loadReplica', () => {
  it.each([
    ['an unknown type', UNKNOWN_RECORD],
    ['a type that every object inherits', { ...UNKNOWN_RECORD, type: 'constructor' }],
    ['an unknown field', buildLessonRecord('speed', { hintCount: 2 })],
    ['a value that its store rejects', buildLessonRecord('speed', { state: 'mastered' })],
  ])('keeps a record with %s through a restart', async (_, record) => {
    const { services, replica } = await launchReplica();

    await replica.putRecords([record]);

    expect((await launchReplica(services)).replica.listRecords()).toEqual([record]);
  });

  it('moves a formerly unknown record into the store that now accepts it', async () => {
    const services = createTestServices();
    const record = buildHatRecord('hat-bow');
    services.keyValueStore.items.set(
      'tawny.unknownRecords',
      JSON.stringify({ version: 1, state: [record] }),
    );

    const { stores } = await launchReplica(services);

    expect(stores.owlProfile.getState().owlSlots.hat).toEqual(record.value);
  });

  it('rejects records that cannot be written', async () => {
    const { services, replica } = await launchReplica();
    services.keyValueStore.isFull = true;

    await expect(replica.putRecords([buildLessonRecord('speed')])).rejects.toThrow('failed');
  });

  it('writes the records of a failed call with the next call', async () => {
    const { services, replica } = await launchReplica();
    services.keyValueStore.isFull = true;
    await expect(replica.putRecords([buildLessonRecord('speed')])).rejects.toThrow('failed');
    services.keyValueStore.isFull = false;

    await replica.putRecords([]);

    expect((await launchReplica(services)).replica.listRecords()).toEqual([
      buildLessonRecord('speed'),
    ]);
  });

  it('replaces the records of every store', async () => {
    const { replica } = await launchReplica();
    await replica.putRecords([
      buildLessonRecord('speed'),
      buildHatRecord('hat-bow'),
      UNKNOWN_RECORD,
    ]);

    await replica.replaceRecords([buildLessonRecord('nile')]);

    expect(replica.listRecords()).toEqual([buildLessonRecord('nile')]);
  });
});

describe('the record types of the synced stores', () => {
  const types = SYNCED_STORE_NAMES.flatMap((name) =>
    Object.keys(STORE_DEFINITIONS[name].initialState),
  );

  it('are unique', () => {
    expect([...new Set(types)]).toEqual(types);
  });

  it('are accepted by the API', () => {
    expect(types.filter((type) => !syncRecordSchema.shape.type.safeParse(type).success)).toEqual(
      [],
    );
  });
});
