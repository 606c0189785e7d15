import { ApiError } from '../apiError';
import type { Queryable } from '../database';
import { type AccountUsage, lockAccount } from '../repositories/accountRepository';

/** Throws a 401 when the account was deleted after the request was authenticated. */
export async function acquireAccountLock(
  transaction: Queryable,
  uid: string,
): Promise<AccountUsage> {
  const usage = await lockAccount(transaction, uid);
  if (!usage) {
    throw new ApiError('unauthorized', `The account of uid "${uid}" is deleted`);
  }
  return usage;
}
