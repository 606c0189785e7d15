import type { RecordTable, RecordValue } from '@tawny/domain/records';
import {
  checkpointSchema,
  getRecordId,
  indexRecords,
  mergeRecord,
  syncRecordSchema,
} from '@tawny/domain/sync';
import type { Checkpoint, Replica, SyncRecord } from '@tawny/domain/sync';
import { z } from 'zod';

import { loadStore } from './persistentStore';
import type { PersistentStore, StoreDependencies } from './persistentStore';
import type { StoreDefinition } from './storeFormat';
import { STORE_DEFINITIONS } from './stores';
import type { Stores } from './stores';
import { SYNCED_STORE_NAMES } from './syncedStores';

type RecordTables = Record<string, RecordTable<RecordValue>>;

export interface DeviceReplica extends Replica {
  /** Removes every record that is not in `records`. */
  replaceRecords(records: SyncRecord[]): Promise<void>;
}

interface SyncedStore {
  store: PersistentStore<RecordTables>;
  recordTypes: string[];
  acceptsRecord(record: SyncRecord): boolean;
}

const CHECKPOINT_STORE: StoreDefinition<Checkpoint> = {
  key: 'tawny.syncCheckpoint',
  schema: z.compile(checkpointSchema),
  initialState: { syncedVersions: {} },
  migrations: [],
};

/** Records from a newer app version that no store's schema accepts. */
const UNKNOWN_RECORDS_STORE: StoreDefinition<SyncRecord[]> = {
  key: 'tawny.unknownRecords',
  schema: z.array(syncRecordSchema),
  initialState: [],
  migrations: [],
};

function listSyncedStores(stores: Stores): SyncedStore[] {
  return SYNCED_STORE_NAMES.map((name) => {
    const { schema, initialState } = STORE_DEFINITIONS[name];
    const store: PersistentStore<unknown> = stores[name];
    const recordTypes = Object.keys(initialState);
    return {
      // Only `recordTypes` are read, and a loose schema types the other keys as unknown.
      store: store as PersistentStore<RecordTables>,
      recordTypes,
      // One invalid record would make the whole store unreadable at the next launch.
      acceptsRecord: ({ type, key, value }) =>
        recordTypes.includes(type) &&
        schema.safeParse({ ...initialState, [type]: { [key]: value } }).success,
    };
  });
}

function readRecords({ store, recordTypes }: SyncedStore): SyncRecord[] {
  return recordTypes.flatMap((type) =>
    Object.entries(store.getState()[type] ?? {}).map(([key, value]) => ({ type, key, value })),
  );
}

function findStoredRecords(
  { store, recordTypes }: SyncedStore,
  records: SyncRecord[],
): SyncRecord[] {
  return records
    .filter(({ type }) => recordTypes.includes(type))
    .flatMap(({ type, key }) => {
      const table = store.getState()[type] ?? {};
      const value = Object.hasOwn(table, key) && table[key];
      return value ? { type, key, value } : [];
    });
}

/** Returns `tables` itself when there are no records, so that nothing is written or rendered. */
function addRecords(tables: RecordTables, records: SyncRecord[]): RecordTables {
  const changedTables: RecordTables = {};
  for (const { type, key, value } of records) {
    changedTables[type] ??= { ...tables[type] };
    changedTables[type][key] = value;
  }
  return records.length > 0 ? { ...tables, ...changedTables } : tables;
}

/** Presents the synced stores as one list of records. */
export async function loadReplica(
  stores: Stores,
  dependencies: StoreDependencies,
): Promise<DeviceReplica> {
  const syncedStores = listSyncedStores(stores);
  const checkpointStore = await loadStore(CHECKPOINT_STORE, dependencies);
  const unknownStore = await loadStore(UNKNOWN_RECORDS_STORE, dependencies);

  function mergeUnknownRecords(records: SyncRecord[]): SyncRecord[] {
    if (unknownStore.getState().length === 0) {
      return records;
    }
    const recordById = indexRecords(records);
    for (const [id, record] of indexRecords(unknownStore.getState())) {
      recordById.set(id, mergeRecord(recordById.get(id), record));
    }
    return [...recordById.values()];
  }

  function findRecords(records: SyncRecord[]): SyncRecord[] {
    const ids = new Set(records.map(getRecordId));
    const storedRecords = syncedStores.flatMap((store) => findStoredRecords(store, records));
    return mergeUnknownRecords(storedRecords).filter((record) => ids.has(getRecordId(record)));
  }

  async function putRecords(records: SyncRecord[]): Promise<void> {
    const unknownById = indexRecords([...unknownStore.getState(), ...records]);
    for (const { store, acceptsRecord } of syncedStores) {
      const acceptedRecords = records.filter(acceptsRecord);
      store.updateState((tables) => addRecords(tables, acceptedRecords));
      acceptedRecords.forEach((record) => unknownById.delete(getRecordId(record)));
    }
    unknownStore.updateState(() => [...unknownById.values()]);

    const writtenStores = [...syncedStores.map(({ store }) => store), unknownStore];
    const results = await Promise.all(writtenStores.map((store) => store.flushWrites()));
    if (results.includes(false)) {
      throw new Error(`writing ${records.length} synced records to storage failed`);
    }
  }

  function replaceRecords(records: SyncRecord[]): Promise<void> {
    for (const { store, recordTypes } of syncedStores) {
      store.updateState(() => Object.fromEntries(recordTypes.map((type) => [type, {}])));
    }
    unknownStore.updateState(() => []);
    checkpointStore.updateState(() => ({ syncedVersions: {} }));
    return putRecords(records);
  }

  // After an app update, a store may accept records that were unknown.
  await putRecords(findRecords(unknownStore.getState()));

  return {
    listRecords: () => mergeUnknownRecords(syncedStores.flatMap(readRecords)),
    findRecords,
    putRecords,
    replaceRecords,
    getCheckpoint: checkpointStore.getState,
    saveCheckpoint: (checkpoint) => checkpointStore.updateState(() => checkpoint),
  };
}
