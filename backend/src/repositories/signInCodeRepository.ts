import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tawny/domain/api';

import type { Queryable } from '../database';

const MAX_ATTEMPT_COUNT = 5;

export interface CodeHashes {
  emailHash: string;
  codeHash: string;
}

interface CodeAttempt {
  isMatch: boolean;
  isLastAttempt: boolean;
}

/** Replaces any earlier code for the same email. */
export async function saveCode(database: Queryable, hashes: CodeHashes): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [hashes.emailHash, hashes.codeHash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/**
 * Returns undefined when no usable code exists. The row stays locked until `transaction` ends, so
 * concurrent attempts are counted one at a time.
 */
export async function countCodeAttempt(
  transaction: Queryable,
  hashes: CodeHashes,
): Promise<CodeAttempt | undefined> {
  const { rows } = await transaction.query<CodeAttempt>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash = $2 AS "isMatch", attempt_count = $3 AS "isLastAttempt"`,
    [hashes.emailHash, hashes.codeHash, MAX_ATTEMPT_COUNT],
  );
  return rows[0];
}

export async function deleteCode(database: Queryable, emailHash: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredCodes(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
