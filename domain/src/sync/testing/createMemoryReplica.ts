import { listTableRecords, putTableEntries, type Tables } from '../recordTables';
import type { SyncRecord } from '../syncRecord';
import type { Checkpoint, Replica } from '../syncReplica';

interface MemoryReplica extends Replica {
  listRecords(): SyncRecord[];
}

export function createMemoryReplica(initialRecords: SyncRecord[] = []): MemoryReplica {
  let tables: Tables = putTableEntries({}, initialRecords);
  let savedCheckpoint: Checkpoint = { syncedVersions: {} };
  return {
    getTables: () => tables,
    listRecords: () => listTableRecords(tables),
    putRecords: async (records) => {
      tables = putTableEntries(tables, records);
    },
    getCheckpoint: () => savedCheckpoint,
    saveCheckpoint: (checkpoint) => {
      savedCheckpoint = checkpoint;
    },
  };
}
