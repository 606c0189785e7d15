import type { Queryable } from '../database';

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

/** Blocks the account's other writers until `transaction` ends. False if there is no account. */
export async function lockAccount(transaction: Queryable, uid: string): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT FROM accounts WHERE uid = $1 FOR NO KEY UPDATE',
    [uid],
  );
  return rowCount === 1;
}

/** Every table with a uid column references `accounts` with ON DELETE CASCADE. */
export async function deleteAccount(database: Queryable, uid: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE uid = $1', [uid]);
}
