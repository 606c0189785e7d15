import type { Queryable } from '../database';

export interface AccountUsage {
  recordCount: number;
  /** The total length of the records' JSON values. */
  recordLength: number;
}

/** Returns the uid of the account of `email`, which is created if there is none. */
export async function upsertAccount(database: Queryable, email: string): Promise<string> {
  const { rows } = await database.query<{ uid: string }>(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING uid`,
    [email],
  );
  const [account] = rows;
  if (!account) {
    throw new Error('INSERT INTO accounts returned 0 rows, expected 1');
  }
  return account.uid;
}

/** Blocks the account's other writers until `transaction` ends. */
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

/** Every table with a uid column references `accounts` with ON DELETE CASCADE. */
export async function deleteAccount(database: Queryable, uid: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE uid = $1', [uid]);
}
