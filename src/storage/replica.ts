import {
  checkpointSchema,
  findTableRecord,
  getRecordId,
  getTable,
  indexRecords,
  listTableRecords,
  mergeRecord,
  putTableEntries,
  syncRecordSchema,
} from '@tawny/domain/sync';
import type { Checkpoint, Replica, SyncRecord, Tables } from '@tawny/domain/sync';
import { z } from 'zod';

import { loadStore } from './persistentStore';
import type { PersistentStore, StoreDependencies } from './persistentStore';
import type { StoreDefinition } from './storeFormat';
import { STORE_DEFINITIONS } from './stores';
import type { Stores } from './stores';
import { SYNCED_STORE_NAMES } from './syncedStores';

export interface DeviceReplica extends Replica {
  listRecords(): SyncRecord[];
  /** Removes every record that is not in `records`. */
  replaceRecords(records: SyncRecord[]): Promise<void>;
}

interface SyncedStore {
  store: PersistentStore<Tables>;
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
      store: store as PersistentStore<Tables>,
      recordTypes,
      // One invalid record would make the whole store unreadable at the next launch.
      acceptsRecord: ({ type, key, value }) =>
        recordTypes.includes(type) &&
        schema.safeParse({ ...initialState, [type]: { [key]: value } }).success,
    };
  });
}

function readStoredTables(syncedStores: SyncedStore[]): Tables {
  return Object.fromEntries(
    syncedStores.flatMap(({ store, recordTypes }) =>
      recordTypes.map((type) => [type, getTable(store.getState(), type)]),
    ),
  );
}

/** Presents the synced stores as one set of record tables. */
export async function loadReplica(
  stores: Stores,
  dependencies: StoreDependencies,
): Promise<DeviceReplica> {
  const syncedStores = listSyncedStores(stores);
  const checkpointStore = await loadStore(CHECKPOINT_STORE, dependencies);
  const unknownStore = await loadStore(UNKNOWN_RECORDS_STORE, dependencies);

  /** Returns the unknown records, each merged with its version in `tables`. */
  function mergeUnknownRecords(tables: Tables): SyncRecord[] {
    return unknownStore
      .getState()
      .map((record) => mergeRecord(findTableRecord(tables, record), record));
  }

  function getTables(): Tables {
    const tables = readStoredTables(syncedStores);
    return putTableEntries(tables, mergeUnknownRecords(tables));
  }

  async function putRecords(records: SyncRecord[]): Promise<void> {
    const unknownById = indexRecords([...unknownStore.getState(), ...records]);
    for (const { store, acceptsRecord } of syncedStores) {
      const acceptedRecords = records.filter(acceptsRecord);
      store.updateState((tables) => putTableEntries(tables, acceptedRecords));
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
  await putRecords(mergeUnknownRecords(readStoredTables(syncedStores)));

  return {
    getTables,
    listRecords: () => listTableRecords(getTables()),
    putRecords,
    replaceRecords,
    getCheckpoint: checkpointStore.getState,
    saveCheckpoint: (checkpoint) => checkpointStore.updateState(() => checkpoint),
  };
}
