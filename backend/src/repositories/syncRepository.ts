import type { SyncRecord } from '@tawny/domain/sync';

import type { Queryable } from '../database';

export interface RecordRow {
  id: string;
  /** JSON. */
  value: string;
}

export interface AccountUsage {
  recordCount: number;
  /** The total length of the records' JSON values. */
  recordLength: number;
}

/** An account and some of its records, read by one statement. */
interface AccountSnapshot extends AccountUsage {
  revision: string;
  recordRows: RecordRow[];
}

export function parseRecordRow({ id, value }: RecordRow): SyncRecord {
  const separatorIndex = id.indexOf('/');
  return {
    type: id.slice(0, separatorIndex),
    key: id.slice(separatorIndex + 1),
    value: JSON.parse(value),
  };
}

export async function findAccountSnapshot(
  database: Queryable,
  uid: string,
  recordIds: string[],
): Promise<AccountSnapshot | undefined> {
  const { rows } = await database.query<AccountSnapshot>(
    `SELECT revision, record_count AS "recordCount", record_length AS "recordLength", (
       SELECT coalesce(json_agg(record), '[]')
       FROM (SELECT id, value FROM sync_records WHERE uid = $1 AND id = ANY($2)) AS record
     ) AS "recordRows"
     FROM accounts WHERE uid = $1`,
    [uid, recordIds],
  );
  return rows[0];
}

/**
 * Assigns each row the next revision. The update locks the account, which keeps revisions in commit
 * order. Saves nothing and resolves to false unless the account is still at `expectedRevision`.
 */
export async function saveRecordRows(
  database: Queryable,
  { uid, expectedRevision }: { uid: string; expectedRevision: string },
  rows: RecordRow[],
  usage: AccountUsage,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH account AS (
       UPDATE accounts SET revision = revision + $3, record_count = $4, record_length = $5
       WHERE uid = $1 AND revision = $2 RETURNING uid, revision - $3 AS previous_revision
     )
     INSERT INTO sync_records (uid, id, revision, value)
     SELECT uid, id, previous_revision + ordinality, value
     FROM account, unnest($6::text[], $7::text[]) WITH ORDINALITY AS batch (id, value)
     ON CONFLICT (uid, id) DO UPDATE SET revision = excluded.revision, value = excluded.value`,
    [
      uid,
      expectedRevision,
      rows.length,
      usage.recordCount,
      usage.recordLength,
      rows.map(({ id }) => id),
      rows.map(({ value }) => value),
    ],
  );
  return rowCount === rows.length;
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
