import type { SyncRecord } from '@tawny/domain/sync';

import type { Queryable } from '../database';

export interface AccountUsage {
  recordCount: number;
  /** The total length of the records' JSON values. */
  recordLength: number;
}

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

/** Serialises one account's writers, so that its revisions increase in commit order. */
export async function lockAccount(
  transaction: Queryable,
  uid: string,
): Promise<AccountUsage | undefined> {
  const { rows } = await transaction.query<AccountUsage>(
    `SELECT record_count AS "recordCount", record_length AS "recordLength"
     FROM accounts WHERE uid = $1 FOR NO KEY UPDATE`,
    [uid],
  );
  return rows[0];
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

/** Gives each row the account's next revision. The account must be locked. */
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
