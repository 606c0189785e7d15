import { getRecordId, indexRecords, type SyncRecord } from '../syncRecord';
import type { Checkpoint, Replica } from '../syncReplica';

export function createMemoryReplica(initialRecords: SyncRecord[] = []): Replica {
  const recordById = indexRecords(initialRecords);
  let savedCheckpoint: Checkpoint = { syncedVersions: {} };
  return {
    listRecords: () => [...recordById.values()],
    findRecords: (records) =>
      records.flatMap((record) => recordById.get(getRecordId(record)) ?? []),
    putRecords: async (records) => {
      records.forEach((record) => recordById.set(getRecordId(record), record));
    },
    getCheckpoint: () => savedCheckpoint,
    saveCheckpoint: (checkpoint) => {
      savedCheckpoint = checkpoint;
    },
  };
}
