import type { SyncRecord } from '@tawny/domain/sync';

import type { Queryable } from '../database';
import type { AccountUsage } from './accountRepository';

export interface RecordRow {
  id: string;
  /** JSON. */
  value: string;
}

export function parseRecordRow({ id, value }: RecordRow): SyncRecord {
  const separatorIndex = id.indexOf('/');
  return {
    type: id.slice(0, separatorIndex),
    key: id.slice(separatorIndex + 1),
    value: JSON.parse(value),
  };
}

export async function findRecordRows(
  database: Queryable,
  uid: string,
  ids: string[],
): Promise<RecordRow[]> {
  const { rows } = await database.query<RecordRow>(
    'SELECT id, value FROM sync_records WHERE uid = $1 AND id = ANY($2)',
    [uid, ids],
  );
  return rows;
}

/** Assigns each row the next revision. Only the account's lock keeps revisions in commit order. */
export async function saveRecordRows(
  transaction: Queryable,
  uid: string,
  rows: RecordRow[],
  usage: AccountUsage,
): Promise<void> {
  await transaction.query(
    `WITH account AS (
       UPDATE accounts SET revision = revision + $2, record_count = $3, record_length = $4
       WHERE uid = $1 RETURNING uid, revision - $2 AS previous_revision
     )
     INSERT INTO sync_records (uid, id, revision, value)
     SELECT uid, id, previous_revision + ordinality, value
     FROM account, unnest($5::text[], $6::text[]) WITH ORDINALITY AS batch (id, value)
     ON CONFLICT (uid, id) DO UPDATE SET revision = excluded.revision, value = excluded.value`,
    [
      uid,
      rows.length,
      usage.recordCount,
      usage.recordLength,
      rows.map(({ id }) => id),
      rows.map(({ value }) => value),
    ],
  );
}

export async function listRecordRowsAfter(
  database: Queryable,
  uid: string,
  revision: string,
  maxRowCount: number,
): Promise<(RecordRow & { revision: string })[]> {
  const { rows } = await database.query<RecordRow & { revision: string }>(
    `SELECT id, value, revision FROM sync_records
     WHERE uid = $1 AND revision > $2 ORDER BY revision LIMIT $3`,
    [uid, revision, maxRowCount],
  );
  return rows;
}
