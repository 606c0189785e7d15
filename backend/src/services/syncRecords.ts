import { getRecordId, mergeUpload, type RecordPage, type SyncRecord } from '@tawny/domain/sync';

import { ApiError } from '../apiError';
import type { Database, Queryable } from '../database';
import { acquireAccountLock } from './acquireAccountLock';
import type { AccountUsage } from '../repositories/accountRepository';
import {
  findRecordRows,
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

/** Stores all of `uploads`, whose ids must differ, or none. Resolves to the stored versions. */
export function storeRecords(
  database: Database,
  uid: string,
  uploads: SyncRecord[],
): Promise<SyncRecord[]> {
  return database.runTransaction(async (transaction) => {
    const previousUsage = await acquireAccountLock(transaction, uid);
    const storedRows = await findRecordRows(transaction, uid, uploads.map(getRecordId));
    const { records, changedRows, usage } = mergeBatch(uploads, storedRows, previousUsage);
    assertWithinQuota(usage);
    await saveRecordRows(transaction, uid, changedRows, usage);
    return records;
  });
}
