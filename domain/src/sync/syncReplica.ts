import { dequal } from 'dequal/lite';
import { z } from 'zod';

import { mergeRecord } from './mergeRecord';
import { findTableRecord, getTable, putTableEntries, type Tables } from './recordTables';
import {
  getRecordId,
  indexRecords,
  MAX_BATCH_RECORD_COUNT,
  MAX_VALUE_LENGTH,
  type RecordPage,
  type SyncRecord,
  syncRecordSchema,
} from './syncRecord';

/** In UTF-16 code units. At three UTF-8 bytes each, a batch stays under the API's body limit. */
const MAX_BATCH_LENGTH = 128 * 1024;

export const checkpointSchema = z.object({
  /** The account that the other fields describe. */
  uid: z.string().optional(),
  cursor: z.string().optional(),
  /** By type and key, the `updatedAt` of a local version that the server is known to have. */
  syncedVersions: z.record(z.string(), z.record(z.string(), z.int().optional())),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** One device's records. */
export interface Replica {
  getTables(): Tables;
  /** Changes the records in memory before it returns, and resolves once they are durable. */
  putRecords(records: SyncRecord[]): Promise<void>;
  getCheckpoint(): Checkpoint;
  saveCheckpoint(checkpoint: Checkpoint): void;
}

/** One account's records on the server. */
export interface RecordServer {
  pullPage(cursor: string | undefined): Promise<RecordPage>;
  /** Resolves to the stored version of each record. */
  pushBatch(records: SyncRecord[]): Promise<SyncRecord[]>;
}

interface SyncRun {
  uid: string;
  replica: Replica;
  server: RecordServer;
  /** True once the device has left the account of `uid`. */
  isCanceled(): boolean;
}

interface Reconciliation {
  remote: SyncRecord;
  local: SyncRecord | undefined;
  result: SyncRecord;
}

function throwIfCanceled({ uid, isCanceled }: SyncRun): void {
  if (isCanceled()) {
    throw new Error(`sync of uid "${uid}" was cancelled`);
  }
}

/** Records are never deleted, so a missing one means that local data was lost or replaced. */
function isSyncedRecordMissing(replica: Replica): boolean {
  const tables = replica.getTables();
  return Object.entries(replica.getCheckpoint().syncedVersions).some(([type, versions]) => {
    const table = getTable(tables, type);
    return Object.keys(versions).some((key) => !Object.hasOwn(table, key));
  });
}

function resetObsoleteCheckpoint({ uid, replica }: SyncRun): void {
  if (replica.getCheckpoint().uid !== uid || isSyncedRecordMissing(replica)) {
    replica.saveCheckpoint({ uid, syncedVersions: {} });
  }
}

/** The checkpoint is saved after the records, so an interruption only repeats work. */
async function saveReconciliations(
  run: SyncRun,
  reconciliations: Reconciliation[],
  cursor: string | undefined,
): Promise<void> {
  const { uid, replica } = run;
  throwIfCanceled(run);
  if (reconciliations.length === 0) {
    return;
  }
  const changes = reconciliations.filter(({ local, result }) => !dequal(local, result));
  await replica.putRecords(changes.map(({ result }) => result));
  throwIfCanceled(run);

  const versions = reconciliations.map(({ remote, result }) => ({
    ...remote,
    value: dequal(result, remote) ? remote.value.updatedAt : undefined,
  }));
  const syncedVersions = putTableEntries(replica.getCheckpoint().syncedVersions, versions);
  replica.saveCheckpoint({ uid, cursor, syncedVersions });
}

async function pullChanges(run: SyncRun): Promise<void> {
  const { replica, server } = run;
  let page: RecordPage;
  do {
    page = await server.pullPage(replica.getCheckpoint().cursor);
    const tables = replica.getTables();
    const reconciliations = page.records.map((remote) => {
      const local = findTableRecord(tables, remote);
      return { remote, local, result: mergeRecord(local, remote) };
    });
    await saveReconciliations(run, reconciliations, page.cursor);
  } while (page.hasMore);
}

function listUnsyncedRecords(replica: Replica): SyncRecord[] {
  const { syncedVersions } = replica.getCheckpoint();
  const tables = replica.getTables();
  return Object.entries(tables).flatMap(([type, table]) => {
    const versions = getTable(syncedVersions, type);
    return Object.keys(table)
      .filter((key) => table[key]?.updatedAt !== versions[key])
      .flatMap((key) => findTableRecord(tables, { type, key }) ?? []);
  });
}

/** The server refuses a whole batch for one invalid record, which would block all the others. */
function isUploadable(record: SyncRecord): boolean {
  return (
    JSON.stringify(record.value).length <= MAX_VALUE_LENGTH &&
    syncRecordSchema.safeParse(record).success
  );
}

function createNextBatch(unsyncedRecords: SyncRecord[]): SyncRecord[] {
  const batch: SyncRecord[] = [];
  let batchLength = 0;
  for (const record of unsyncedRecords) {
    if (batch.length === MAX_BATCH_RECORD_COUNT || batchLength >= MAX_BATCH_LENGTH) {
      break;
    }
    if (isUploadable(record)) {
      batch.push(record);
      batchLength += JSON.stringify(record).length;
    }
  }
  return batch;
}

async function pushBatch(run: SyncRun, batch: SyncRecord[]): Promise<void> {
  const { replica, server } = run;
  const remoteById = indexRecords(await server.pushBatch(batch));
  const tables = replica.getTables();
  const reconciliations = batch.map((uploaded) => {
    const id = getRecordId(uploaded);
    const remote = remoteById.get(id);
    if (!remote) {
      throw new Error(`the reply to an upload omits record "${id}"`);
    }
    const local = findTableRecord(tables, uploaded);
    const isEdited = local && local.value.updatedAt !== uploaded.value.updatedAt;
    // The reply is adopted, not merged, because a clamped `updatedAt` would lose a merge.
    return { remote, local, result: isEdited ? local : remote };
  });
  await saveReconciliations(run, reconciliations, replica.getCheckpoint().cursor);
}

/**
 * Pulls the server's changes, then uploads until no local change is left. It can be repeated after
 * a rejection at any point. `skippedCount` counts the records that are too large or malformed.
 */
export async function syncReplica(run: SyncRun): Promise<{ skippedCount: number }> {
  throwIfCanceled(run);
  resetObsoleteCheckpoint(run);
  await pullChanges(run);
  while (true) {
    const unsyncedRecords = listUnsyncedRecords(run.replica);
    const batch = createNextBatch(unsyncedRecords);
    if (batch.length === 0) {
      return { skippedCount: unsyncedRecords.length };
    }
    await pushBatch(run, batch);
  }
}

/** Reads a whole account without changing a replica. */
export async function pullAllRecords(server: RecordServer): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  let page: RecordPage | undefined;
  do {
    page = await server.pullPage(page?.cursor);
    records.push(...page.records);
  } while (page.hasMore);
  // A record that changes between two pages appears in both.
  return [...indexRecords(records).values()];
}
