import { type KeyObject, randomInt } from 'node:crypto';

import { type AuthTokens, SIGN_IN_CODE_LENGTH } from '@tawny/domain/api';

import { ApiError } from '../apiError';
import type { Database } from '../database';
import { createKeyedHash } from './keyedHash';
import type { Mailer } from './mailer';
import { createSession } from './sessions';
import { upsertAccount } from '../repositories/accountRepository';
import { deleteExpiredSessions } from '../repositories/sessionRepository';
import {
  type CodeHashes,
  countCodeAttempt,
  deleteCode,
  deleteExpiredCodes,
  saveCode,
} from '../repositories/signInCodeRepository';

export interface SignInDependencies {
  database: Database;
  secretKey: KeyObject;
  mailer: Mailer;
}

function hashCode(secretKey: KeyObject, email: string, code: string): CodeHashes {
  return {
    emailHash: createKeyedHash(secretKey, 'sign-in-email', email),
    codeHash: createKeyedHash(secretKey, 'sign-in-code', `${email} ${code}`),
  };
}

/** Never reads `accounts`, so neither the reply nor its timing shows whether `email` has one. */
export async function sendCode(
  { database, secretKey, mailer }: SignInDependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await deleteExpiredCodes(database);
  await deleteExpiredSessions(database);
  await saveCode(database, hashCode(secretKey, email, code));
  await mailer.sendSignInCode(email, code);
}

/** Exchanges a correct code for a session, and creates the account on its first sign-in. */
export async function redeemCode(
  { database, secretKey }: SignInDependencies,
  email: string,
  code: string,
): Promise<AuthTokens> {
  const hashes = hashCode(secretKey, email, code);
  // A refusal is thrown after the commit, because a rollback would revert attempt_count.
  const { attempt, tokens } = await database.runTransaction(async (transaction) => {
    const attempt = await countCodeAttempt(transaction, hashes);
    if (!attempt?.isMatch) {
      return { attempt };
    }
    await deleteCode(transaction, hashes.emailHash);
    const uid = await upsertAccount(transaction, email);
    return { attempt, tokens: await createSession({ database: transaction, secretKey }, uid) };
  });
  if (tokens) {
    return tokens;
  }
  throw attempt && !attempt.isLastAttempt
    ? new ApiError('invalid_code', 'code does not match the latest one sent to email')
    : new ApiError('expired_code', 'email has no unused, unexpired code with attempts left');
}
