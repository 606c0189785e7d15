import assert from 'node:assert/strict';

import { getRecordId, mergeUpload, type RecordPage, type SyncRecord } from '@tawny/domain/sync';

import { ApiError } from '../apiError';
import type { Database, Queryable } from '../database';
import { acquireAccountLock } from './acquireAccountLock';
import {
  type AccountUsage,
  findAccountSnapshot,
  listRecordRowsAfter,
  parseRecordRow,
  type RecordRow,
  saveRecordRows,
} from '../repositories/syncRepository';

export const PAGE_RECORD_COUNT = 500;
export const ACCOUNT_QUOTA: AccountUsage = { recordCount: 50_000, recordLength: 10_000_000 };

interface MergedBatch {
  records: SyncRecord[];
  changedRows: RecordRow[];
  usage: AccountUsage;
}

export async function readRecordPage(
  database: Queryable,
  uid: string,
  cursor: string,
): Promise<RecordPage> {
  const rows = await listRecordRowsAfter(database, uid, cursor, PAGE_RECORD_COUNT + 1);
  const pageRows = rows.slice(0, PAGE_RECORD_COUNT);
  return {
    records: pageRows.map(parseRecordRow),
    cursor: pageRows.at(-1)?.revision ?? cursor,
    hasMore: rows.length > PAGE_RECORD_COUNT,
  };
}

function mergeBatch(
  uploads: SyncRecord[],
  storedRows: RecordRow[],
  usage: AccountUsage,
): MergedBatch {
  const now = new Date();
  const storedRowById = new Map(storedRows.map((row) => [row.id, row]));
  const batch: MergedBatch = { records: [], changedRows: [], usage: { ...usage } };
  for (const uploaded of uploads) {
    const id = getRecordId(uploaded);
    const storedRow = storedRowById.get(id);
    const stored = storedRow && parseRecordRow(storedRow);
    const merged = mergeUpload(stored, uploaded, now);
    batch.records.push(merged);
    if (merged !== stored) {
      const value = JSON.stringify(merged.value);
      batch.changedRows.push({ id, value });
      batch.usage.recordCount += storedRow ? 0 : 1;
      batch.usage.recordLength += value.length - (storedRow?.value.length ?? 0);
    }
  }
  return batch;
}

function assertWithinQuota(usage: AccountUsage): void {
  for (const name of ['recordCount', 'recordLength'] as const) {
    if (usage[name] > ACCOUNT_QUOTA[name]) {
      const message = `${name} would be ${usage[name]}, expected at most ${ACCOUNT_QUOTA[name]}`;
      throw new ApiError('quota_exceeded', message);
    }
  }
}

/** Stores nothing and resolves to undefined if the account changes between the read and the write. */
async function tryStoreRecords(
  database: Queryable,
  uid: string,
  uploads: SyncRecord[],
): Promise<SyncRecord[] | undefined> {
  const snapshot = await findAccountSnapshot(database, uid, uploads.map(getRecordId));
  if (!snapshot) {
    return undefined;
  }
  const { revision: expectedRevision, recordRows, ...previousUsage } = snapshot;
  const { records, changedRows, usage } = mergeBatch(uploads, recordRows, previousUsage);
  assertWithinQuota(usage);
  const isSaved = await saveRecordRows(database, { uid, expectedRevision }, changedRows, usage);
  return isSaved ? records : undefined;
}

function storeRecordsWithLock(
  database: Database,
  uid: string,
  uploads: SyncRecord[],
): Promise<SyncRecord[]> {
  return database.runTransaction(async (transaction) => {
    await acquireAccountLock(transaction, uid);
    const records = await tryStoreRecords(transaction, uid, uploads);
    assert(records, `the account of uid "${uid}" changed while it was locked`);
    return records;
  });
}

/**
 * Stores all of `uploads`, whose ids must differ, or none. Resolves to the stored versions. The
 * lock costs three round trips, so it is taken only after a conflict.
 */
export async function storeRecords(
  database: Database,
  uid: string,
  uploads: SyncRecord[],
): Promise<SyncRecord[]> {
  const records = await tryStoreRecords(database, uid, uploads);
  return records ?? storeRecordsWithLock(database, uid, uploads);
}
